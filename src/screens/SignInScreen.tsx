import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmailForm } from '@components/organisms/signIn/EmailForm';
import { VerificationCodeForm } from '@components/organisms/signIn/VerificationCodeForm';
import { Screen } from '@components/templates/Screen';
import { layout } from '@styles/layout';

export function SignInScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [isMailSent, setIsMailSent] = useState(false);

  function handleMailSent(address: string): void {
    setEmail(address);
    setIsMailSent(true);
  }

  return (
    <Screen>
      <View style={styles.column}>
        {isMailSent ? (
          <VerificationCodeForm email={email} onChangeEmail={() => setIsMailSent(false)} />
        ) : (
          <EmailForm initialEmail={email} onMailSent={handleMailSent} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...layout.column, flex: 1, maxWidth: 460 },
});
