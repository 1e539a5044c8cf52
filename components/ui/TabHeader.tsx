import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AirSwitch } from '@/components/ticket/AirSwitch';
import { LAYOUT } from '@/constants/theme';
import { useIsAir } from '@/hooks/useScreenState';
import { useStores } from '@/hooks/useStores';
import { AppText } from './AppText';
import { Row } from './Row';

interface Props {
  title: ReactNode;
  /** Follows the real/air switch. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: Props): ReactElement {
  const { view } = useStores();
  const isAir = useIsAir();
  return (
    <Row style={styles.header}>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText role="heading" size="title" bold>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <AirSwitch isAir={isAir} onChange={(air) => view.setState({ isAir: air })} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: LAYOUT.gutter, gap: 0 },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
