import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BET_RULES, type BetType } from '@/domain/betTypes';
import { ALL, parsePicks } from '@/domain/notation';
import { useWording } from '@/hooks/useWording';
import { BikeBadge } from './BikeBadge';

interface Props {
  /** A line's notation, or a combination's id. */
  picks: string;
  betType: BetType | null;
}

export const Picks = memo(function Picks({ picks, betType }: Props): ReactElement {
  const { t } = useWording();
  const selection = parsePicks(picks);
  if (!selection) return <AppText>{picks}</AppText>;
  const { byFrame, ordered } = BET_RULES[betType ?? 'trifecta'];
  return (
    <View accessible role="img" aria-label={picks} style={styles.picks}>
      {selection.columns.map((column, i) => (
        <View key={i} style={styles.picks}>
          {i > 0 && <AppText tone="secondary">{ordered ? selection.joints[i - 1] : '='}</AppText>}
          {column === ALL ? (
            <BikeBadge mark={t('editor.all')} />
          ) : (
            column.map((number) => (
              <BikeBadge key={number} mark={byFrame ? String(number) : number} />
            ))
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  picks: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: 2 },
});
