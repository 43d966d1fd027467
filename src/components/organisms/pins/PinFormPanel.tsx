import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { IconAction } from '@components/atomic/IconAction';
import { PillButton } from '@components/atomic/PillButton';
import { ACTION_BAR_ITEM, ActionBar } from '@components/molecules/ActionBar';
import type { Point } from '@domain/geometry';
import type { PinEditor } from '@hooks/usePinEditor';
import type { PinLabels } from '@hooks/usePinLabels';
import { layout } from '@styles/layout';
import { BUTTON_HEIGHT, GUTTER, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import { PinLabelPicker } from './PinLabelPicker';
import { PinNoteFields } from './PinNoteFields';

/** In pane space. */
const STEP = 0.03;
const NUDGES = [
  { direction: 'left', icon: 'arrow-left', delta: { x: -STEP, y: 0 } },
  { direction: 'up', icon: 'arrow-up', delta: { x: 0, y: -STEP } },
  { direction: 'down', icon: 'arrow-down', delta: { x: 0, y: STEP } },
  { direction: 'right', icon: 'arrow-right', delta: { x: STEP, y: 0 } },
] as const;

interface PinFormPanelProps {
  editor: PinEditor;
  labels: PinLabels;
  onNudge(delta: Point): void;
}

export function PinFormPanel({ editor, labels, onNudge }: PinFormPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isMoving, setIsMoving] = useState(false);
  const { control } = editor.form;
  const { errors } = useFormState({ control, name: 'note' });
  const showsNudges = isMoving && !errors.note;
  const tonal = { backgroundColor: colors.surfaceVariant };
  return (
    <>
      <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.fields}>
        <PinLabelPicker control={control} labels={labels} />
        {showsNudges ? (
          <View style={styles.nudges}>
            <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.fill}>
              {t('pins.position')}
            </AppText>
            {NUDGES.map(({ direction, icon, delta }) => (
              <IconAction
                key={direction}
                icon={icon}
                label={t(`pins.directions.${direction}`)}
                onPress={() => onNudge(delta)}
                style={tonal}
              />
            ))}
          </View>
        ) : (
          <PinNoteFields control={control} />
        )}
      </ScrollView>
      <ActionBar>
        <PillButton
          variant='tonal'
          icon='trash-can-outline'
          label={t('common.delete')}
          onPress={() => void editor.deleteOpenPin()}
        />
        <IconAction
          icon='cursor-move'
          color={showsNudges ? 'primary' : 'onSurface'}
          label={t('pins.move')}
          isChecked={showsNudges}
          onPress={() => setIsMoving(!isMoving)}
          style={[styles.move, showsNudges ? { backgroundColor: colors.primaryContainer } : tonal]}
        />
        <PillButton
          label={t('pins.save')}
          onPress={() => void editor.saveForm()}
          style={ACTION_BAR_ITEM}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: GUTTER, paddingTop: SPACING.md, gap: SPACING.sm },
  nudges: { ...layout.row, minHeight: 60 },
  move: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
});
