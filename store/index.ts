import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services';
import { createBackupStore, type BackupState } from './backupStore';
import { createLedgerStore, type LedgerStore } from './ledgerStore';
import { createPlanStore, type PlanState } from './planStore';
import { createQuestionStore, type QuestionState } from './questionStore';
import { createReplies, type Replies } from './replies';
import { createUndoPile, type UndoPile } from './undoPile';
import { createViewStore, type ViewState } from './viewStore';

export interface Stores {
  services: Services;
  newId: () => string;
  ledger: LedgerStore;
  backup: StoreApi<BackupState>;
  plan: StoreApi<PlanState>;
  view: StoreApi<ViewState>;
  question: StoreApi<QuestionState>;
  replies: Replies;
  undoPile: UndoPile;
}

export function createStores(services: Services): Stores {
  const ledger = createLedgerStore(services.storage, randomUUID);
  return {
    services,
    newId: randomUUID,
    ledger,
    backup: createBackupStore(services.copyFolder, ledger),
    plan: createPlanStore(services.storage, services.subscription),
    view: createViewStore(),
    question: createQuestionStore(),
    replies: createReplies(),
    undoPile: createUndoPile(),
  };
}
