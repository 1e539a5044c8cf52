import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface Props {
  onStep: (step: -1 | 1) => void;
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** Arrows either side of the month or page that is showing. */
export function Stepper({ onStep, isFirst, isLast, children }: Props): ReactElement {
  const { t } = useWording();
  return (
    <Row spread style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('common.previous')}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevron-forward"
        label={t('common.next')}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ stepper: { gap: 0, flexShrink: 1 } });
