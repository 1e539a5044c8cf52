import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Row } from '@/components/ui/Row';
import { copyName, type SafetyCopy } from '@/domain/safetyCopies';
import { useConfirm } from '@/hooks/useConfirm';
import { useStores } from '@/hooks/useStores';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { joinPresent } from '@/utils/labels';

export function SafetyCopies({ disabled }: { disabled: boolean }): ReactElement {
  const navigation = useNavigation();
  const { t, date } = useWording();
  const confirm = useConfirm();
  const toast = useToast();
  const { copies, erase } = useStore(useStores().backup);

  async function askToErase(copy: SafetyCopy, title: string): Promise<void> {
    if (
      await confirm({ title, message: t('backup.eraseMessage'), confirmLabel: t('common.delete') })
    ) {
      await erase(copy).catch(() => toast(t('backup.eraseFailed'), 'failed'));
    }
  }

  return (
    <Card title={t('backup.copies')}>
      <Caption>{t('backup.copiesHint')}</Caption>
      {copies.length === 0 && <Caption>{t('backup.noCopies')}</Caption>}
      {copies.map((copy) => {
        const when = date(copy.savedAt, 'moment');
        const eraseLabel = t('backup.erase', { when });
        return (
          <Row key={copyName(copy)}>
            <MenuRow
              label={when}
              detail={joinPresent(
                [t('unit.tickets', { n: copy.ticketCount }), t(`backup.reason.${copy.reason}`)],
                t('common.separator'),
              )}
              disabled={disabled}
              style={styles.copy}
              onPress={() => navigation.navigate('Restore', { copy })}
            />
            <IconButton
              icon="trash-outline"
              label={eraseLabel}
              disabled={disabled}
              onPress={() => askToErase(copy, eraseLabel)}
            />
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ copy: { flex: 1, paddingVertical: 0 } });
