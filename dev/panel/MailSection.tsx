import type { ReactElement } from 'react';
import { Button, Text } from 'react-native-paper';

import type { DevTools } from '../createDevTools';
import { ErrorText } from './ErrorText';
import { PanelSection } from './PanelSection';
import { useLatestMail } from './useLatestMail';

interface MailSectionProps {
  tools: DevTools;
  onLinkOpened?(): void;
}

export function MailSection({ tools, onLinkOpened }: MailSectionProps): ReactElement {
  const { data: mail, error, refetch } = useLatestMail(tools);

  function openLink(token: string): void {
    tools.openSignInLink(token);
    onLinkOpened?.();
  }

  return (
    <PanelSection title='Latest sign-in mail'>
      {mail ? (
        <>
          <Text variant='bodyMedium'>To {mail.to}</Text>
          <Text variant='bodyMedium' selectable>
            Code {mail.verificationCode}
          </Text>
          <Button mode='contained' onPress={() => openLink(mail.token)}>
            Open link
          </Button>
        </>
      ) : (
        <>
          <Text variant='bodyMedium'>Ask for a sign-in link in the app, and it arrives here.</Text>
          <Button mode='outlined' onPress={() => void refetch()}>
            Check mail
          </Button>
        </>
      )}
      <ErrorText error={error} />
    </PanelSection>
  );
}
