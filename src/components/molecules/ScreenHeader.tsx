import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { IconAction } from '@components/atomic/IconAction';
import { COMPACT_TEXT_SCALE, SPACING } from '@styles/metrics';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `close` for forms and editors. */
  exit?: 'back' | 'close';
  /** Replaces going back. */
  onExit?(): void;
  /** Actions at the right. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exit = 'back',
  onExit,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_TEXT_SCALE };
  return (
    <View style={styles.header}>
      <IconAction
        icon={exit === 'back' ? 'arrow-left' : 'close'}
        label={t(`common.${exit}`)}
        onPress={onExit ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        {title && (
          <AppText role='heading' variant='titleMedium' {...singleLine}>
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText variant='bodySmall' color='onSurfaceVariant' {...singleLine}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  titles: { flex: 1, paddingLeft: SPACING.xs, paddingRight: 10 },
});
