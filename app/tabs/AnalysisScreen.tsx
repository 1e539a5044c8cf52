import { useState, type ReactElement } from 'react';
import { TabView } from 'react-native-tab-view';
import { TopTabBar } from '@/components/analysis/TopTabBar';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { ALL_TIME, yearOf } from '@/domain/dates';
import { useColumnWidth } from '@/hooks/useCardWidth';
import { useIsAir, useLedger, useToday } from '@/hooks/useScreenState';
import { useWording } from '@/hooks/useWording';
import { AnalysisPage, PAGE_IDS } from '../analysis/AnalysisPage';

export function AnalysisScreen(): ReactElement {
  const { t } = useWording();
  const width = useColumnWidth();
  const source = useLedger();
  const isAir = useIsAir();
  const thisYear = yearOf(useToday());
  const [index, setIndex] = useState(0);
  const [period, setPeriod] = useState(ALL_TIME);
  const routes = PAGE_IDS.map((key) => ({ key, title: t(`analysis.page.${key}`) }));
  return (
    <Screen>
      <TabHeader title={t('tab.analysis')} />
      <TabView
        lazy
        animationEnabled={false}
        initialLayout={{ width }}
        navigationState={{ index, routes }}
        onIndexChange={setIndex}
        renderTabBar={({ navigationState }) => (
          <TopTabBar navigationState={navigationState} onChoose={setIndex} />
        )}
        renderScene={({ route }) => (
          <AnalysisPage
            id={route.key}
            isShown={route.key === PAGE_IDS[index]}
            {...{ source, period, isAir, thisYear }}
            onChangePeriod={setPeriod}
          />
        )}
      />
    </Screen>
  );
}
