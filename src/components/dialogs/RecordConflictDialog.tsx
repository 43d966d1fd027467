import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@components/atomic/PillButton';
import { ConflictOptions } from '@components/organisms/sync/ConflictOptions';
import type { Choice, Choices, Conflict } from '@domain/merge/conflicts';
import { useResolveConflict } from '@hooks/useSyncPrompts';
import { useToday } from '@hooks/useToday';
import type { ConflictingRecord } from '@services/sync/conflictService';
import { formatDate } from '@translations/dateLabels';

import { AppDialog } from './AppDialog';

interface RecordConflictDialogProps {
  record: ConflictingRecord;
  onPostpone(): void;
}

/** Asks about a record's conflicts one by one, and stores nothing before the last answer. */
export function RecordConflictDialog({
  record,
  onPostpone,
}: RecordConflictDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const resolveConflict = useResolveConflict(record);
  const [choices, setChoices] = useState<Choices>({});
  // Nothing is preselected, so that a stray or double tap cannot discard a version.
  const [selectedChoice, setSelectedChoice] = useState<Choice | null>(null);
  const [conflict] = record.listConflicts(choices);

  function confirmChoice({ key }: Conflict, choice: Choice): void {
    const nextChoices = { ...choices, [key]: choice };
    if (record.listConflicts(nextChoices).length === 0) {
      resolveConflict.mutate(nextChoices);
    } else {
      setChoices(nextChoices);
      setSelectedChoice(null);
    }
  }

  if (!conflict) {
    return null;
  }
  const { dishName, cookedOn } = record;
  const subject = cookedOn
    ? t('sync.conflict.remake', { dishName, date: formatDate(cookedOn, 'long', today) })
    : t('sync.conflict.dish');
  const title =
    conflict.type === 'text'
      ? t(`sync.conflict.titles.${conflict.field}`, { pinLabel: conflict.pinLabel ?? '' })
      : t(`sync.conflict.titles.${conflict.type}`);
  return (
    <AppDialog
      key={conflict.key}
      title={title}
      message={t(`sync.conflict.messages.${conflict.type}`, { subject })}
      onDismiss={onPostpone}
      actions={
        <>
          <PillButton
            label={t(selectedChoice === 'both' ? 'sync.conflict.keepBoth' : 'sync.conflict.keep')}
            isLoading={resolveConflict.isPending}
            isDisabled={selectedChoice === null}
            onPress={() => selectedChoice && confirmChoice(conflict, selectedChoice)}
          />
          <PillButton variant='text' label={t('sync.conflict.postpone')} onPress={onPostpone} />
        </>
      }
    >
      <ConflictOptions
        conflict={conflict}
        selectedChoice={selectedChoice}
        onSelect={setSelectedChoice}
      />
    </AppDialog>
  );
}
