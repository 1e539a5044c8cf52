import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyValue } from '@/components/ticket/BikeKey';
import { Keypad } from '@/components/ticket/Keypad';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { BET_RULES } from '@/domain/betTypes';
import { columnsOf, numbersIn, type LineDraft } from '@/domain/entry/lineDraft';
import { capacities, type Bet } from '@/domain/expansion';
import { oneTo } from '@/domain/lists';
import { ALL } from '@/domain/notation';
import { PODIUM } from '@/domain/race';
import { useWording } from '@/hooks/useWording';
import { placeLabel } from '@/utils/labels';

interface Props {
  line: LineDraft;
  bet: Bet;
  onKey: (place: number, key: KeyValue) => void;
}

export function LineKeys({ line, bet, onKey }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const handlers = useMemo(
    () => oneTo(PODIUM).map((_, place) => (key: KeyValue) => onKey(place, key)),
    [onKey],
  );
  const { ordered, byFrame } = BET_RULES[bet.betType];
  const columns = columnsOf(line, bet.betType);
  const isBox = line.mode === 'box';
  // A number left over from a larger field keeps its key, so that it can be taken off.
  const numbers = oneTo(
    Math.max(capacities(bet).length, ...columns.flatMap((column) => numbersIn(column, bet))),
  );
  const keys: KeyValue[] = line.mode === 'single' ? numbers : [...numbers, ALL];
  const labelOf = (place: number): string =>
    isBox
      ? t(byFrame ? 'editor.boxFrames' : 'editor.boxBikes')
      : ordered
        ? placeLabel(place, wording)
        : t(byFrame ? 'editor.nthFrame' : 'editor.nthBike', { n: place + 1 });
  return (
    <Card style={styles.card}>
      {columns.map((column, place) => (
        <View key={place} style={styles.column}>
          <Caption centered={!isBox}>{labelOf(place)}</Caption>
          <Keypad
            label={labelOf(place)}
            layout={isBox ? 'grid' : 'column'}
            isFrame={byFrame}
            keys={keys}
            selected={column === ALL ? [...numbersIn(column, bet), ALL] : column}
            onPress={handlers[place]}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 12, paddingTop: 8, gap: 8 },
  column: { flex: 1, gap: 5 },
});
