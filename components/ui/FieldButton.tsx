import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '@/constants/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  highlighted?: boolean;
}

/** Looks like an input, and opens a picker. */
export const FieldButton = ({ highlighted, style, ...props }: Props): ReactElement => (
  <Touchable style={[styles.field, highlighted && styles.highlighted, style]} {...props} />
);

const styles = StyleSheet.create({
  field: {
    justifyContent: 'flex-start',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.input,
    backgroundColor: COLORS.glass,
  },
  highlighted: { borderColor: COLORS.warning },
});
