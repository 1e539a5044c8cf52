import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS, LAYOUT, RADII } from '@/constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface Props extends ViewProps {
  title?: string;
  /** Stands across from the title. */
  aside?: ReactNode;
  /** For a card of rows, which bring their own spacing. */
  list?: boolean;
}

export const Card = ({ title, aside, list, style, children, ...props }: Props): ReactElement => (
  <View
    role={title ? 'group' : undefined}
    aria-label={title}
    style={[styles.card, list && styles.list, style]}
    {...props}
  >
    {title !== undefined && (
      <Row spread wrap style={[styles.heading, list && styles.listHeading]}>
        <AppText bold role="heading" aria-level={2}>
          {title}
        </AppText>
        {aside}
      </Row>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    padding: LAYOUT.cardPadding,
    gap: LAYOUT.gap,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  list: { paddingVertical: 4, gap: 0 },
  heading: { rowGap: 2 },
  listHeading: { paddingVertical: 11 },
});
