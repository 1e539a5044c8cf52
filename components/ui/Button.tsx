import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, RADII, TONES } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  kind?: 'primary' | 'secondary' | 'destructive';
  /** Shares a row's width with its neighbours. */
  fill?: boolean;
}

export const Button = ({ label, kind = 'primary', fill, ...props }: Props): ReactElement => (
  <Touchable style={[styles.button, styles[kind], fill && styles.fill]} {...props}>
    <AppText size="label" bold centered tone={kind === 'destructive' ? 'loss' : 'primary'}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { minHeight: 48, paddingHorizontal: 12, paddingVertical: 2, borderRadius: RADII.card },
  fill: { flexGrow: 1, flexBasis: 110 },
  primary: { backgroundColor: COLORS.action },
  secondary: { backgroundColor: COLORS.strongGlass },
  destructive: { borderWidth: 1, borderColor: TONES.loss },
});
