import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { useLegalDocuments } from '@hooks/useLegalDocuments';

import { ConfirmDialog } from './ConfirmDialog';

interface PlazaRulesDialogProps {
  onAccept(): void;
  onCancel(): void;
}

export function PlazaRulesDialog({ onAccept, onCancel }: PlazaRulesDialogProps): ReactElement {
  const { t } = useTranslation();
  const { title, introduction, sections } = useLegalDocuments().plazaRules;
  return (
    <ConfirmDialog
      title={title}
      message={introduction}
      confirmLabel={t('plaza.post.acceptRules')}
      cancelLabel={t('plaza.post.declineRules')}
      onConfirm={onAccept}
      onCancel={onCancel}
    >
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading}>
          <AppText role='heading' variant='labelLarge'>
            {heading}
          </AppText>
          <AppText variant='bodySmall' color='onSurfaceVariant'>
            {paragraphs.join(' ')}
          </AppText>
        </View>
      ))}
    </ConfirmDialog>
  );
}
