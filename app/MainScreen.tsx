import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { RecoveryScreen } from './RecoveryScreen';
import { Tabs } from './tabs/Tabs';
import { WelcomeScreen } from './WelcomeScreen';

export function MainScreen(): ReactElement {
  const { ledger } = useStores();
  const isReadable = useStore(ledger, ({ status }) => status === 'ready');
  const ageConfirmed = useStore(ledger, (state) => state.ledger.settings.ageConfirmed);
  if (!isReadable) return <RecoveryScreen />;
  return ageConfirmed ? <Tabs /> : <WelcomeScreen />;
}
