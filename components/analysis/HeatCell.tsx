import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/theme';
import { BREAK_EVEN } from '@/domain/money';
import { hasFewTickets, returnRate, type Totals } from '@/domain/reports/totals';
import { useWording } from '@/hooks/useWording';
import { heatColor } from '@/utils/colors';
import { percent } from '@/utils/format';
import { countLabel } from '@/utils/labels';

/** How far from breaking even a rate gets the deepest colour. */
const FULL_HEAT = 0.6 * BREAK_EVEN;

interface Props {
  name: string;
  totals: Totals | null;
  onPress: () => void;
}

export function HeatCell({ name, totals, onPress }: Props): ReactElement {
  const wording = useWording();
  if (!totals) return <View style={styles.cell} />;
  const rate = returnRate(totals);
  const heat = ((rate ?? BREAK_EVEN) - BREAK_EVEN) / FULL_HEAT;
  // A cell with few tickets gets the faintest colour, so that luck does not look like a pattern.
  const backgroundColor = heatColor(
    hasFewTickets(totals) ? Math.sign(heat) * Number.EPSILON : heat,
  );
  return (
    <Touchable
      aria-label={`${name} ${percent(rate)} ${countLabel(totals, wording)}`}
      style={[styles.cell, { backgroundColor }]}
      onPress={onPress}
    >
      <AppText size="caption" bold centered allowFontScaling={false}>
        {percent(rate)}
      </AppText>
      <AppText size="caption" centered allowFontScaling={false}>
        {countLabel(totals, wording, 'unit.ticketsInShort')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    flexDirection: 'column',
    alignSelf: 'stretch',
    gap: 0,
    borderRadius: 6,
    backgroundColor: COLORS.faintGlass,
  },
});
