import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { useConfirm } from '@/hooks/useConfirm';
import { useStores } from '@/hooks/useStores';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { joinPresent } from '@/utils/labels';

export function RecoveryScreen(): ReactElement {
  const navigation = useNavigation();
  const stores = useStores();
  const { t, date } = useWording();
  const confirm = useConfirm();
  const toast = useToast();
  const { status, ledger, open, acceptDamage } = useStore(stores.ledger);
  const copy = useStore(stores.backup, ({ copies }) => copies.at(0));
  const readable = { n: ledger.tickets.length };

  async function retry(): Promise<void> {
    await open();
    if (stores.ledger.getState().status !== 'ready') toast(t('recovery.stillUnreadable'), 'failed');
  }

  const afterAsking = (step: () => unknown) => async () => {
    const question = {
      title: t('recovery.giveUpTitle'),
      message: t('recovery.giveUpMessage', readable),
      confirmLabel: t('recovery.giveUp'),
    };
    if (await confirm(question)) step();
  };

  return (
    <Screen>
      <Body>
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
        <EmptyState
          icon="alert-circle-outline"
          title={t('recovery.title')}
          hint={t(status === 'damaged' ? 'recovery.damaged' : 'recovery.unknownFormat')}
        />
        {status === 'damaged' && (
          <Card list title={t('recovery.ways')}>
            {copy && (
              <MenuRow
                icon="medkit-outline"
                label={t('recovery.fromCopy')}
                detail={joinPresent(
                  [date(copy.savedAt, 'moment'), t('unit.tickets', { n: copy.ticketCount })],
                  t('common.separator'),
                )}
                onPress={afterAsking(() => navigation.navigate('Restore', { copy }))}
              />
            )}
            <MenuRow
              icon="download-outline"
              label={t('restore.title')}
              onPress={afterAsking(() => navigation.navigate('Restore'))}
            />
            <MenuRow
              icon="arrow-forward-outline"
              label={t('recovery.carryOn', readable)}
              onPress={afterAsking(() =>
                acceptDamage().catch(() => toast(t('common.saveFailed'), 'failed')),
              )}
            />
          </Card>
        )}
      </Body>
      <Footer>
        <Button fill label={t('recovery.retry')} onPress={retry} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ wordmark: { paddingTop: 20, paddingBottom: 10 } });
