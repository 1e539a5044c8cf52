import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Chip, type ChipProps } from './Chip';
import { Row } from './Row';

export const PillActions = ({ actions }: { actions: readonly ChipProps[] }): ReactElement => (
  <Row wrap>
    {actions.map((action) => (
      <Chip key={action.label} style={styles.pill} {...action} />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  pill: { flexGrow: 1, minWidth: '25%', paddingHorizontal: 6, backgroundColor: COLORS.strongGlass },
});
