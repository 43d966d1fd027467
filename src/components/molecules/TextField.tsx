import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { getTextLength } from '@domain/text';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { layout } from '@styles/layout';
import { RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

/** The counter appears at this fraction of the limit. */
const COUNTER_THRESHOLD = 0.8;
const LINE_HEIGHT = 22;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  value: string;
  /** Short text at the label's right, such as where the value came from. */
  hint?: string;
  errorMessage?: string;
  /** In graphemes. Longer text shows an error and is never cut. */
  maxLength?: number;
  minLineCount?: number;
  /** Set inside a `Sheet`, so that the sheet follows the keyboard. */
  isInSheet?: boolean;
}

export function TextField({
  label,
  hint,
  errorMessage,
  maxLength,
  minLineCount = 1,
  isInSheet = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts, dark } = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  const length = maxLength === undefined ? 0 : getTextLength(inputProps.value);
  const showsCounter = maxLength !== undefined && length >= maxLength * COUNTER_THRESHOLD;
  const isTooLong = showsCounter && length > maxLength;
  const error = isTooLong ? t('common.tooLong') : errorMessage;
  useAnnouncement(error);
  const idleBorderColor = isFocused ? colors.primary : colors.outlineVariant;
  const borderColor = error ? colors.error : idleBorderColor;

  return (
    <View style={styles.container}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.field, { backgroundColor: colors.surface, borderColor }]}
      >
        <View style={layout.row}>
          <AppText variant='bodySmall' color='onSurfaceVariant' style={layout.fill} aria-hidden>
            {label}
          </AppText>
          {showsCounter ? (
            <AppText variant='labelSmall' color={isTooLong ? 'error' : 'onSurfaceVariant'}>
              {t('common.characterCount', { length, maxLength })}
            </AppText>
          ) : (
            hint && (
              <AppText variant='labelSmall' color='primary'>
                {hint}
              </AppText>
            )
          )}
        </View>
        <Input
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          scrollEnabled={inputProps.multiline ? false : undefined}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            {
              fontFamily: fonts.bodyMedium.fontFamily,
              color: colors.onSurface,
              minHeight: minLineCount * LINE_HEIGHT,
            },
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
      </Pressable>
      {error && (
        <AppText role='alert' variant='bodySmall' color='error' style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  field: {
    borderWidth: 1,
    borderRadius: RADII.field,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    gap: 2,
  },
  input: { fontSize: 16, padding: 0 },
  multiline: { lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
  error: { paddingHorizontal: 14 },
});
