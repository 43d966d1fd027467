import type { ReactElement } from 'react';

import { AppIcon } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import type { SearchExcerpt } from '@domain/search';
import { useAppTheme } from '@styles/theme';

interface SearchExcerptTextProps {
  /** Says where the excerpt is from, such as `Try 3`. */
  label: string;
  excerpt: SearchExcerpt;
}

export function SearchExcerptText({ label, excerpt }: SearchExcerptTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <AppText variant='bodySmall' color='onSurfaceVariant' numberOfLines={3}>
      {`${label} · `}
      {excerpt.isFromPin && <AppIcon name='map-marker' size={13} color='pin' />}
      {excerpt.prefix}
      <AppText
        variant='labelMedium'
        color='onSecondaryContainer'
        style={{ backgroundColor: colors.secondaryContainer }}
      >
        {excerpt.match}
      </AppText>
      {excerpt.suffix}
    </AppText>
  );
}
