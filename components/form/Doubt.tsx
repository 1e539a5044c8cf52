import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubtTags } from '@/components/import/DoubtTags';
import { COLORS, LAYOUT, RADII } from '@/constants/theme';
import type { ScannedField } from '@/domain/scan/scannedRow';

/** The fields that a screenshot's reader was unsure of. */
export const DoubtsContext = createContext<readonly ScannedField[]>([]);

interface Props {
  about: readonly ScannedField[];
  children: ReactNode;
}

/** Outlines a part of the form while one of its fields is in doubt. */
export function Doubt({ about, children }: Props): ReactNode {
  const doubts = use(DoubtsContext).filter((field) => about.includes(field));
  if (doubts.length === 0) return children;
  return (
    <View style={styles.outline}>
      <DoubtTags fields={doubts} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    marginHorizontal: -7,
    padding: 6,
    gap: LAYOUT.gap,
    borderWidth: 1,
    borderColor: COLORS.warning,
    borderRadius: RADII.dialog,
    backgroundColor: COLORS.card,
  },
});
