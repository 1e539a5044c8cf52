import type { TicketEntry, Wager } from '@/domain/ticket';

interface Answers {
  wager: Wager;
  importRow: TicketEntry;
  revisionSaved: true;
}

/** Takes an editor's answer back to the screen that opened it, since route params hold no functions. */
export interface Replies {
  expect<K extends keyof Answers>(topic: K, onAnswer: (answer: Answers[K]) => void): void;
  send<K extends keyof Answers>(topic: K, answer: Answers[K]): void;
}

export function createReplies(): Replies {
  const listeners = new Map<keyof Answers, (answer: never) => void>();
  return {
    expect: (topic, onAnswer) => listeners.set(topic, onAnswer),
    send: (topic, answer) => listeners.get(topic)?.(answer as never),
  };
}
