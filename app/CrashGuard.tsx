import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Backdrop } from '@/components/ui/Backdrop';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LAYOUT } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';

function CrashNotice({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useWording();
  return (
    <Backdrop>
      <View style={styles.middle}>
        <EmptyState icon="alert-circle-outline" title={t('crash.title')} hint={t('crash.hint')}>
          <Button label={t('crash.restart')} onPress={onRestart} />
        </EmptyState>
      </View>
    </Backdrop>
  );
}

/** A screen that fails to draw leaves a way back to Home, and so to the export. */
export class CrashGuard extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center', padding: LAYOUT.gutter },
});
