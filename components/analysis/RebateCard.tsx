import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { MenuRow } from '@/components/ui/MenuRow';
import { StatTiles } from '@/components/ui/StatTiles';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/theme';
import { rebateReport } from '@/domain/reports/rebates';
import { useWording } from '@/hooks/useWording';
import { percent, yen } from '@/utils/format';
import { countLabel, joinPresent, keyLabel } from '@/utils/labels';
import { MethodNote } from './MethodNote';
import type { ReportProps } from './report';

export function RebateCard({ source, period, isAir }: ReportProps): ReactElement {
  const navigation = useNavigation();
  const wording = useWording();
  const { t } = wording;
  const { overall, sites } = useMemo(
    () => rebateReport(source, { period, isAir }),
    [source, period, isAir],
  );
  const stats = [
    { label: t('figure.returnRate'), value: percent(overall.plainRate) },
    { label: t('figure.effectiveRate'), value: percent(overall.effectiveRate) },
    { label: t('figure.rebates'), value: yen(overall.rebateYen) },
  ];
  return (
    <>
      <Card title={t('report.rebates.title')}>
        <StatTiles stats={stats} />
      </Card>
      <Card list title={t('report.site.title')}>
        {sites.map(({ key, totals, rebatePct, plainRate, effectiveRate }) => (
          <Touchable
            key={String(key)}
            style={styles.site}
            onPress={() =>
              navigation.navigate('Tickets', {
                scope: { period, isAir },
                conditions: [{ dimension: 'site', key }],
              })
            }
          >
            <View style={styles.name}>
              <AppText>{keyLabel('site', key, wording, source.sites)}</AppText>
              <Caption>
                {joinPresent(
                  [countLabel(totals, wording), t('sites.rebateOf', { percent: rebatePct })],
                  t('common.separator'),
                )}
              </Caption>
            </View>
            <View style={styles.rates}>
              <AppText bold>{percent(effectiveRate)}</AppText>
              <Caption>{t('analysis.withoutRebate', { rate: percent(plainRate) })}</Caption>
            </View>
          </Touchable>
        ))}
        <MethodNote
          method={t('report.rebates.method')}
          totals={sites.map(({ totals }) => totals)}
        />
        <Divider />
        <MenuRow
          icon="storefront-outline"
          label={t('sites.title')}
          onPress={() => navigation.navigate('Sites')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  site: { paddingVertical: 8, borderTopWidth: 1, borderTopColor: COLORS.glass },
  name: { flex: 1 },
  rates: { alignItems: 'flex-end' },
});
