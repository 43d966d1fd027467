import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atomic/AppText';
import { Card } from '@components/atomic/Card';
import { IconAction } from '@components/atomic/IconAction';
import { layout } from '@styles/layout';
import { SPACING } from '@styles/metrics';

interface SectionCardProps {
  title: string;
  edit?: { label: string; onPress(): void };
  children: ReactNode;
}

export function SectionCard({ title, edit, children }: SectionCardProps): ReactElement {
  return (
    <Card isPadded style={styles.card}>
      <View style={layout.row}>
        <AppText role='heading' variant='titleMedium' style={layout.fill}>
          {title}
        </AppText>
        {edit && (
          <IconAction
            icon='pencil-outline'
            color='onSurfaceVariant'
            {...edit}
            style={styles.edit}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0 },
  edit: { margin: -SPACING.md },
});
