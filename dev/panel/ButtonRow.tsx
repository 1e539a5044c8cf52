import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

interface Props<T extends string> {
  title: string;
  labels: readonly T[];
  chosen?: T;
  onPress: (label: T) => void;
}

export const ButtonRow = <T extends string>({
  title,
  labels,
  chosen,
  onPress,
}: Props<T>): ReactElement => (
  <View role="group" aria-label={title} style={styles.row}>
    <Text style={[styles.text, styles.title]}>{title}</Text>
    {labels.map((label) => (
      <Pressable
        key={label}
        role="button"
        style={[styles.button, label === chosen && styles.chosen]}
        onPress={() => onPress(label)}
      >
        <Text style={styles.text}>{label}</Text>
      </Pressable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', fontWeight: 'bold' },
  text: { color: '#FFFFFF', fontSize: 13 },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 6,
    backgroundColor: '#2A2A3A',
  },
  chosen: { backgroundColor: '#5A4BD0' },
});
