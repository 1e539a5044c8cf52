import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { NavigationState, Route } from 'react-native-tab-view';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, LAYOUT } from '@/constants/theme';

/** How much of the bar stays in view to the left of the active tab. */
const SCROLL_LEAD = 110;

interface Props {
  navigationState: NavigationState<Route>;
  onChoose: (index: number) => void;
}

export function TopTabBar({ navigationState: { routes, index }, onChoose }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef<number[]>([]);
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, (offsets.current[index] ?? 0) - SCROLL_LEAD) });
  }, [index]);

  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {routes.map(({ key, title }, i) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={i === index}
            style={styles.tab}
            onLayout={({ nativeEvent }) => (offsets.current[i] = nativeEvent.layout.x)}
            onPress={() => onChoose(i)}
          >
            <AppText size="label" bold={i === index} tone={i === index ? 'primary' : 'secondary'}>
              {title}
            </AppText>
            {i === index && <View style={styles.underline} />}
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginBottom: LAYOUT.gap },
  tabs: { flexDirection: 'row', paddingHorizontal: 6 },
  tab: { paddingHorizontal: 10 },
  underline: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 4,
    height: 2,
    borderRadius: 1,
    backgroundColor: COLORS.white,
  },
});
