import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { DevPanel } from './panel/DevPanel';
import { platform } from './platform';
import { services } from './services';
import { PageToast } from './standIns/PageToast';
import { switches } from './switches';

const WIDE_WINDOW = 760;
const CLAIM_PATIENCE_MS = 500;
const TIME_TO_DRAW_MS = 50;

/** The app with its stand-ins, and the dev panel beside it. */
export function Preview(): ReactElement {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW;
  const [hasLedger, setHasLedger] = useState(false);
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setMessage('Rincho is open in another tab.\n輪帳は別のタブで開いています。'),
      CLAIM_PATIENCE_MS,
    );
    platform
      .claimLedger()
      .finally(() => clearTimeout(timer))
      .then(switches.persist.rehydrate)
      .then(
        () => {
          setMessage(null);
          setHasLedger(true);
        },
        () => setMessage('Open the preview on localhost or over HTTPS.'),
      );
  }, []);

  function restartAround(work: () => Promise<unknown>): void {
    setMessage('Working…');
    setTimeout(
      () =>
        work().then(
          () => setMessage(null),
          (error) => setMessage(String(error)),
        ),
      TIME_TO_DRAW_MS,
    );
  }

  return (
    <SafeAreaProvider style={[styles.window, isWide && styles.wide]}>
      {hasLedger && <DevPanel isBeside={isWide} restartAround={restartAround} />}
      <View style={styles.app}>
        {message !== null && <Text style={styles.message}>{message}</Text>}
        {message === null && hasLedger && <App services={services} />}
        <PageToast />
        <platform.Host />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: '#0B0B1A' },
  wide: { flexDirection: 'row' },
  app: { flex: 1 },
  message: { margin: 'auto', padding: 20, color: '#FFFFFF', textAlign: 'center' },
});
