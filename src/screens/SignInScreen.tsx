import { useState, type ReactElement } from 'react';

import { EmailForm } from '@components/organisms/signIn/EmailForm';
import { VerificationCodeForm } from '@components/organisms/signIn/VerificationCodeForm';
import { Screen } from '@components/templates/Screen';

export function SignInScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [isMailSent, setIsMailSent] = useState(false);

  function handleMailSent(address: string): void {
    setEmail(address);
    setIsMailSent(true);
  }

  return (
    <Screen>
      {isMailSent ? (
        <VerificationCodeForm email={email} onChangeEmail={() => setIsMailSent(false)} />
      ) : (
        <EmailForm initialEmail={email} onMailSent={handleMailSent} />
      )}
    </Screen>
  );
}
