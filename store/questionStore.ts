import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface QuestionState {
  asked: { question: Question; answer: (confirmed: boolean) => void } | null;
  /** Asks before something that cannot be undone. */
  confirm(question: Question): Promise<boolean>;
}

export const createQuestionStore = (): StoreApi<QuestionState> =>
  createStore<QuestionState>((set, get) => ({
    asked: null,
    confirm: (question) =>
      new Promise((resolve) => {
        get().asked?.answer(false);
        const answer = (confirmed: boolean): void => {
          set({ asked: null });
          resolve(confirmed);
        };
        set({ asked: { question, answer } });
      }),
  }));
