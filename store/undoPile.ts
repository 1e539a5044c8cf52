import type { Ticket } from '@/domain/ticket';

export const UNDO_WINDOW_MS = 8000;

/** Deletions in quick succession share one toast, so its undo has to cover them all. */
export interface UndoPile {
  /** Gives every ticket that an undo would now bring back. */
  add(ticket: Ticket): Ticket[];
  clear(): void;
}

export function createUndoPile(): UndoPile {
  const deleted = new Map<string, Ticket>();
  let lastDeletedAt = 0;
  return {
    add(ticket) {
      if (Date.now() - lastDeletedAt > UNDO_WINDOW_MS) deleted.clear();
      lastDeletedAt = Date.now();
      return [...deleted.set(ticket.id, ticket).values()];
    },
    clear: () => deleted.clear(),
  };
}
