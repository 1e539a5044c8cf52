import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BikeKey, type KeyValue } from './BikeKey';

interface Props<K extends KeyValue> {
  label: string;
  keys: readonly K[];
  selected: readonly KeyValue[];
  disabled?: readonly KeyValue[];
  isFrame?: boolean;
  layout?: 'grid' | 'column';
  onPress: (key: K) => void;
}

export function Keypad<K extends KeyValue>({
  label,
  keys,
  selected,
  disabled = [],
  isFrame = false,
  layout = 'grid',
  onPress,
}: Props<K>): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles[layout]}>
      {keys.map((key) => (
        <BikeKey
          key={key}
          value={key}
          isFrame={isFrame}
          selected={selected.includes(key)}
          disabled={disabled.includes(key)}
          inGrid={layout === 'grid'}
          onPress={onPress as (key: KeyValue) => void}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '1.9%', rowGap: 6 },
  column: { gap: 4 },
});
