import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { ACTION_BAR_ITEM, ActionBar } from '@components/molecules/ActionBar';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { useUpdateRemake } from '@hooks/useRemake';
import type { RemakeChanges } from '@services/log/remakeService';

interface EditorLayoutProps {
  remakeId: string;
  title: string;
  subtitle: string;
  confirmLabel: string;
  /** Stored on confirmation; closing stores nothing. */
  changes: RemakeChanges;
  onReset(): void;
  children: ReactNode;
}

/** The header and confirm button of the crop and alignment editors. */
export function EditorLayout({
  remakeId,
  title,
  subtitle,
  confirmLabel,
  changes,
  onReset,
  children,
}: EditorLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateRemake = useUpdateRemake(remakeId);
  return (
    <>
      <ScreenHeader exit='close' title={title} subtitle={subtitle}>
        <PillButton variant='text' label={t('common.reset')} onPress={onReset} />
      </ScreenHeader>
      {children}
      <ActionBar>
        <PillButton
          label={confirmLabel}
          isLoading={updateRemake.isPending}
          onPress={() =>
            updateRemake.mutate(() => changes, { onSuccess: () => navigation.goBack() })
          }
          style={ACTION_BAR_ITEM}
        />
      </ActionBar>
    </>
  );
}
