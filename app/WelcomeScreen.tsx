import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Notices } from '@/components/settings/Notices';
import { AppText } from '@/components/ui/AppText';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { changeSettings } from '@/domain/edits';
import { useCommit } from '@/hooks/useCommit';
import { useWording } from '@/hooks/useWording';

export function WelcomeScreen(): ReactElement {
  const { t } = useWording();
  const commit = useCommit();
  return (
    <Screen>
      <Body>
        <View style={styles.intro}>
          <Image source={require('@/assets/images/mark.png')} alt="" style={styles.mark} />
          <Wordmark size="figure" />
          <AppText size="label" centered>
            {t('welcome.purpose')}
          </AppText>
        </View>
        <Notices />
      </Body>
      <Footer>
        <Button
          fill
          label={t('welcome.confirmAge')}
          onPress={() => commit(changeSettings({ ageConfirmed: true }))}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingVertical: 24,
  },
  mark: { width: 120, height: 120 },
});
