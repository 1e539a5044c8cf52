import { MPLUS1p_400Regular } from '@expo-google-fonts/m-plus-1p/400Regular';
import { MPLUS1p_700Bold } from '@expo-google-fonts/m-plus-1p/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { QuestionDialog } from '@/components/ui/QuestionDialog';
import { COLORS, FONTS } from '@/constants/theme';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { StoresContext } from '@/hooks/useStores';
import { WordingContext } from '@/hooks/useWording';
import { preferredLanguage, WORDINGS } from '@/locales/wording';
import type { Services } from '@/services';
import { createStores } from '@/store';
import { CrashGuard } from './CrashGuard';
import { Navigator } from './Navigator';

const FONT_FILES = {
  [FONTS.regular]: MPLUS1p_400Regular,
  [FONTS.bold]: MPLUS1p_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));
  useAppLifecycle(stores);

  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isOpening = useStore(stores.ledger, ({ status }) => status === 'opening');
  const isReady = !isOpening && (hasFonts || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  const deviceLanguage = preferredLanguage(useLocales().map(({ languageCode }) => languageCode));
  const language =
    useStore(stores.ledger, ({ ledger }) => ledger.settings.language) ?? deviceLanguage;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <WordingContext value={WORDINGS[language]}>
            <CrashGuard>{isReady && <Navigator />}</CrashGuard>
            <QuestionDialog />
          </WordingContext>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLORS.night } });
