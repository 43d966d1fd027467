import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import type { TextSegment } from '@domain/merge/textComparison';
import { useAppTheme } from '@styles/theme';

interface ComparedTextProps {
  segments: TextSegment[];
}

/** One version of a text, with the words that the other lacks highlighted. */
export function ComparedText({ segments }: ComparedTextProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const highlight = { backgroundColor: colors.secondaryContainer };
  if (segments.length === 0) {
    return <AppText color='onSurfaceVariant'>{t('sync.conflict.emptyText')}</AppText>;
  }
  return (
    <AppText>
      {segments.map(({ text, isDifferent }, index) => (
        <Text key={index} style={isDifferent && highlight}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}
