import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { IconAction } from '@components/atomic/IconAction';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

const FIELD_HEIGHT = 48;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
  /** Set inside a `Sheet`, so that the sheet follows the keyboard. */
  isInSheet?: boolean;
}

export function SearchField({ label, isInSheet, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts, dark } = useAppTheme();
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <AppIcon name='magnify' color='onSurfaceVariant' />
      <Input
        role='searchbox'
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        enterKeyHint='search'
        autoCapitalize='none'
        autoCorrect={false}
        style={[styles.input, { fontFamily: fonts.bodyMedium.fontFamily, color: colors.onSurface }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconAction
          icon='close-circle'
          color='onSurfaceVariant'
          label={t('dishes.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...layout.row,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: FIELD_HEIGHT, padding: 0, fontSize: 16 },
});
