import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { DeleteAccountDialog } from '@components/dialogs/DeleteAccountDialog';
import { SignOutDialog } from '@components/dialogs/SignOutDialog';
import { ListRow } from '@components/molecules/ListRow';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { AccountCard } from '@components/organisms/settings/AccountCard';
import { BlockedAuthorsRow } from '@components/organisms/settings/BlockedAuthorsRow';
import { SettingsSection } from '@components/organisms/settings/SettingsSection';
import { ThemePicker } from '@components/organisms/settings/ThemePicker';
import { TrackingConsentRow } from '@components/organisms/settings/TrackingConsentRow';
import { Screen } from '@components/templates/Screen';
import { useAdapters } from '@hooks/useServices';
import { layout } from '@styles/layout';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAdapters().configuration;
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <AccountCard />
        <SettingsSection title={t('settings.appearance')}>
          <ThemePicker />
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {t('settings.themeHint')}
          </AppText>
        </SettingsSection>
        <SettingsSection title={t('settings.privacy')}>
          <Card>
            <TrackingConsentRow />
            <BlockedAuthorsRow />
          </Card>
        </SettingsSection>
        <SettingsSection title={t('settings.account')}>
          <Card>
            <ListRow
              icon='logout'
              title={t('settings.signOut.action')}
              onPress={() => setOpenDialog('signOut')}
            />
            <ListRow
              icon='trash-can-outline'
              title={t('settings.deleteAccount.action')}
              isDestructive
              onPress={() => setOpenDialog('deleteAccount')}
            />
          </Card>
        </SettingsSection>
        <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.centerText}>
          {t('settings.version', { appVersion })}
        </AppText>
      </ScrollView>
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
    </Screen>
  );
}
