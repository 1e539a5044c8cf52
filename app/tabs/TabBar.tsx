import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, LAYOUT } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { lightHaptic } from '@/utils/haptics';

const ICONS = {
  home: 'wallet',
  history: 'receipt',
  calendar: 'calendar-clear',
  analysis: 'stats-chart',
} as const;

export type TabName = keyof typeof ICONS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useWording();

  function go(name: TabName | 'QuickAdd'): void {
    lightHaptic();
    navigation.navigate(name);
  }

  const tabs = (names: TabName[]): ReactElement => (
    <View role="tablist" style={styles.pair}>
      {names.map((name) => {
        const isActive = state.routes[state.index].name === name;
        const tone = isActive ? 'primary' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => go(name)}
          >
            <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} size={22} tone={tone} />
            <AppText bold={isActive} tone={tone} allowFontScaling={false} style={styles.label}>
              {t(`tab.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs(['home', 'history'])}
      <Touchable aria-label={t('form.addTitle')} style={styles.tab} onPress={() => go('QuickAdd')}>
        <View style={styles.round}>
          <Icon name="add" size={26} />
        </View>
      </Touchable>
      {tabs(['calendar', 'analysis'])}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: COLORS.card },
  pair: { flex: 2, flexDirection: 'row' },
  tab: { flex: 1, height: LAYOUT.bottomBarHeight, flexDirection: 'column', gap: 2 },
  label: { fontSize: 11, lineHeight: 15 },
  round: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 25,
    backgroundColor: COLORS.action,
  },
});
