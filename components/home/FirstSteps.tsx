import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Ledger } from '@/domain/ledger';
import { copyToOffer } from '@/domain/safetyCopies';
import { useStores } from '@/hooks/useStores';
import { useWording } from '@/hooks/useWording';

/** What Home says of a ledger without tickets. */
export function FirstSteps({ ledger }: { ledger: Ledger }): ReactElement {
  const navigation = useNavigation();
  const { t, date } = useWording();
  const copy = useStore(useStores().backup, ({ copies }) => copyToOffer(ledger, copies));
  if (copy) {
    return (
      <EmptyState
        icon="medkit-outline"
        title={t('home.wipedTitle')}
        hint={t('home.wipedHint', { when: date(copy.savedAt, 'moment'), n: copy.ticketCount })}
      >
        <Button
          label={t('recovery.fromCopy')}
          onPress={() => navigation.navigate('Restore', { copy })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="receipt-outline" title={t('home.emptyTitle')} hint={t('home.emptyHint')}>
      <Button
        kind="secondary"
        label={t('home.fromSpreadsheet')}
        onPress={() => navigation.navigate('Restore')}
      />
    </EmptyState>
  );
}
