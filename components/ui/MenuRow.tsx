import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon?: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
  trailingIcon?: IconName | null;
}

export const MenuRow = ({
  icon,
  label,
  detail,
  tone,
  trailingIcon = 'chevron-forward',
  style,
  ...props
}: Props): ReactElement => (
  <Touchable style={[styles.row, style]} {...props}>
    {icon && <Icon name={icon} tone={tone} />}
    <Row wrap style={styles.texts}>
      <AppText bold tone={tone}>
        {label}
      </AppText>
      {!!detail && <Caption>{detail}</Caption>}
    </Row>
    {trailingIcon && <Icon name={trailingIcon} size={16} />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: { gap: 10, paddingVertical: 8 },
  texts: { flex: 1, rowGap: 0 },
});
