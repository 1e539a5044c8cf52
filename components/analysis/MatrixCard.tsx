import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Select } from '@/components/ui/Select';
import {
  DIMENSION_IDS,
  keysOf,
  scopeFor,
  type DimensionId,
  type Key,
} from '@/domain/reports/dimensions';
import { matrix } from '@/domain/reports/matrix';
import { useWording } from '@/hooks/useWording';
import { keyLabel } from '@/utils/labels';
import { HeatMap } from './HeatMap';
import { MethodNote } from './MethodNote';
import type { ReportProps } from './report';

export function MatrixCard({ source, period, isAir }: ReportProps): ReactElement {
  const navigation = useNavigation();
  const wording = useWording();
  const { t } = wording;
  const [[first, second], setPair] = useState<[DimensionId, DimensionId]>(['betType', 'session']);

  const { down, across, scope, grid } = useMemo(() => {
    // A phone has room downwards, so the longer dimension goes that way.
    const [down, across] =
      keysOf(first, source).length >= keysOf(second, source).length
        ? [first, second]
        : [second, first];
    const scope = scopeFor([down, across], { period, isAir });
    return { down, across, scope, grid: matrix(source, scope, down, across) };
  }, [source, period, isAir, first, second]);

  const options = DIMENSION_IDS.map((value) => ({ value, label: t(`dimension.${value}`) }));
  const openCell = (row: Key, column: Key): void =>
    navigation.navigate('Tickets', {
      scope,
      conditions: [
        { dimension: down, key: row },
        { dimension: across, key: column },
      ],
    });

  return (
    <>
      <Row>
        <Select
          look="field"
          label={t('analysis.firstCondition')}
          options={options}
          value={first}
          onChange={(id) => setPair([id, id === second ? first : second])}
        />
        <AppText aria-hidden>×</AppText>
        <Select
          look="field"
          label={t('analysis.secondCondition')}
          options={options}
          value={second}
          onChange={(id) => setPair([id === first ? second : first, id])}
        />
      </Row>
      <Card list title={t('report.matrix.title')}>
        {grid.rows.length === 0 ? (
          <AppText>{t('analysis.emptyPeriod')}</AppText>
        ) : (
          <HeatMap
            key={down + across}
            matrix={grid}
            rowName={(key) => keyLabel(down, key, wording, source.sites)}
            columnName={(key) => keyLabel(across, key, wording, source.sites)}
            onOpen={openCell}
          />
        )}
        <MethodNote
          method={t('report.matrix.method')}
          totals={grid.rows.flatMap(({ cells }) => cells.filter((cell) => cell !== null))}
        />
      </Card>
    </>
  );
}
