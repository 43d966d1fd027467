import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import type { Quality, Rating } from '@domain/entities';
import { COMPACT_TEXT_SCALE, RADII, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

const APPEARANCES = {
  less: { icon: 'arrow-down', color: 'secondary' },
  same: { icon: null, color: 'onSurface' },
  more: { icon: 'arrow-up', color: 'secondary' },
  unrated: { icon: 'plus', color: 'primary' },
} as const;

interface RatingTileProps {
  quality: Quality;
  rating: Rating | null;
  isExpanded: boolean;
  onPress(): void;
}

export function RatingTile({
  quality,
  rating,
  isExpanded,
  onPress,
}: RatingTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { icon, color } = APPEARANCES[rating ?? 'unrated'];
  const name = t(`common.qualities.${quality}.name`);
  const word = rating ? t(`common.qualities.${quality}.${rating}`) : t('twinFrame.unrated');
  // With large text the four tiles form two rows.
  const flexBasis = useWindowDimensions().fontScale > COMPACT_TEXT_SCALE ? '45%' : '22%';
  const borderColor = isExpanded ? colors.primary : colors.surface;
  return (
    <Touchable
      aria-label={t('twinFrame.ratingLabel', {
        quality: name,
        rating: word,
      })}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor, flexBasis }]}
    >
      <AppText variant='bodySmall' color='onSurfaceVariant'>
        {name}
      </AppText>
      <View style={styles.value}>
        {icon && <AppIcon name={icon} size={14} color={color} />}
        <AppText variant='labelMedium' color={color}>
          {word}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: 1 },
});
