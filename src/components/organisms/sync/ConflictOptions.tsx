import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@components/atomic/Tag';
import type { Choice, Conflict, Side } from '@domain/merge/conflicts';
import { compareTexts } from '@domain/merge/textComparison';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';

import { ComparedText } from './ComparedText';
import { PinnedPhotoPreview } from './PinnedPhotoPreview';
import { VersionOption } from './VersionOption';

interface ConflictOptionsProps {
  conflict: Conflict;
  selectedChoice: Choice | null;
  onSelect(choice: Choice): void;
}

function renderVersion(conflict: Conflict, side: Side): ReactElement {
  if (conflict.type === 'text') {
    return <ComparedText segments={compareTexts(conflict)[side]} />;
  }
  if (conflict.type === 'photo') {
    return <PinnedPhotoPreview version={conflict[side]} />;
  }
  const otherPins = conflict[side === 'local' ? 'remote' : 'local'];
  return (
    <View style={styles.pins}>
      {conflict[side]
        .filter(({ id }) => !otherPins.some(pin => pin.id === id))
        .map(({ id, label }) => (
          <Tag key={id} label={label} tone='secondary' />
        ))}
    </View>
  );
}

export function ConflictOptions({ conflict, ...selection }: ConflictOptionsProps): ReactElement {
  const isSideBySide = conflict.type === 'photo';
  return (
    <View role='radiogroup' style={[styles.options, isSideBySide && styles.sideBySide]}>
      {(['local', 'remote'] as const).map(side => (
        <VersionOption key={side} choice={side} style={isSideBySide && layout.fill} {...selection}>
          {renderVersion(conflict, side)}
        </VersionOption>
      ))}
      {conflict.type === 'text' && conflict.both !== null && (
        <VersionOption choice='both' {...selection} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  pins: { ...layout.wrapRow, gap: SPACING.xs },
});
