import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { ticketDraftSchema, totalWager, type TicketDraft } from '@/domain/entry/ticketDraft';
import type { TicketEntry } from '@/domain/ticket';

export type TicketForm = UseFormReturn<TicketDraft, unknown, TicketEntry>;

const resolver = zodResolver(ticketDraftSchema);

export const useTicketForm = (draft: TicketDraft): TicketForm =>
  useForm<TicketDraft, unknown, TicketEntry>({ defaultValues: draft, resolver });

export function changeDraft(form: TicketForm, changes: Partial<TicketDraft>): void {
  const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
  for (const [name, value] of Object.entries(changes))
    form.setValue(name as keyof TicketDraft, value, options);
}

export function useWagerTotals({ control }: TicketForm): ReturnType<typeof totalWager> {
  const [betType, fieldSize, lines] = useWatch({
    control,
    name: ['betType', 'fieldSize', 'lines'],
  });
  return totalWager({ betType, fieldSize, lines });
}
