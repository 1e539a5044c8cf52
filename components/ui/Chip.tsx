import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, LAYOUT, RADII } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends TouchableProps {
  label: string;
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactElement {
  const tone = selected ? 'selected' : 'primary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, trailingIcon && styles.compact, style, selected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <AppText bold={selected} tone={tone} centered>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: LAYOUT.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    gap: 4,
    borderRadius: RADII.chip,
    backgroundColor: COLORS.glass,
  },
  compact: { paddingLeft: 11, paddingRight: 7, gap: 2 },
  selected: { backgroundColor: COLORS.white },
});
