import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import type { Attempt } from '@domain/entities';
import { diffNotes, type DiffLine } from '@domain/noteDiff';

import { SectionCard } from './SectionCard';

const COMPARED_NOTES = ['pantryNote', 'methodNote'] as const;

interface NoteDiffCardProps {
  remake: Attempt;
  reference: Attempt;
}

export function NoteDiffCard({ remake, reference }: NoteDiffCardProps): ReactElement {
  const { t } = useTranslation();
  const lines = COMPARED_NOTES.flatMap(note => diffNotes(reference[note], remake[note]));
  const hasNotes = COMPARED_NOTES.some(note => remake[note] !== '');

  /** A screen reader does not announce strike-through or color. */
  const describeLine = (line: DiffLine) =>
    line
      .map(({ text, change }) =>
        change === 'same' ? text.trim() : t(`twinFrame.${change}Text`, { text })
      )
      .join(', ');

  const renderSegment = ({ text, change }: DiffLine[number], index: number, line: DiffLine) => (
    <Fragment key={index}>
      {change === 'same' && text}
      {change === 'removed' && (
        <AppText color='onSurfaceVariant' style={styles.removed}>
          {text}
        </AppText>
      )}
      {change === 'added' && (
        <AppText variant='labelLarge' color='secondary'>
          {line[index - 1]?.change === 'removed' ? ` ${text}` : text}
        </AppText>
      )}
    </Fragment>
  );

  return (
    <SectionCard title={t('twinFrame.noteDiffTitle')}>
      {hasNotes && lines.length > 0 ? (
        <View role='list' style={styles.lines}>
          {lines.map((line, index) => (
            <AppText key={index} role='listitem' aria-label={describeLine(line)}>
              {line.map(renderSegment)}
            </AppText>
          ))}
        </View>
      ) : (
        <AppText color='onSurfaceVariant'>
          {hasNotes
            ? t('twinFrame.noteDiffEmpty', { attemptNumber: reference.attemptNumber })
            : t('twinFrame.noteDiffNoNotes')}
        </AppText>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  removed: { textDecorationLine: 'line-through' },
});
