import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@components/atomic/AppIcon';
import { AppText } from '@components/atomic/AppText';
import { Touchable } from '@components/atomic/Touchable';
import { layout } from '@styles/layout';
import { COMPACT_TEXT_SCALE, SPACING } from '@styles/metrics';
import { useAppTheme } from '@styles/theme';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Dishes: 'silverware-variant',
  Remakes: 'weather-night',
  Plaza: 'storefront-outline',
  Account: 'chef-hat',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[styles.bar, surface]}>
      <View role='tablist' style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
          const selectTab = () => {
            // `useScrollToTop` listens for this event.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              role='tab'
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={[styles.indicator, { backgroundColor }]}>
                <AppIcon name={TAB_ICONS[name]} color={color} />
              </View>
              <AppText
                variant='labelSmall'
                color={color}
                maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...layout.column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: { ...layout.center, width: 60, height: 32, borderRadius: 16 },
});
