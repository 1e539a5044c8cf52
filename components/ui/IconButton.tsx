import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LAYOUT } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
}

export const IconButton = ({ icon, label, style, ...props }: Props): ReactElement => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <Icon name={icon} size={22} />
  </Touchable>
);

const styles = StyleSheet.create({ button: { width: LAYOUT.touchTarget } });
