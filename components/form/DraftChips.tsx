import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from '@/components/ui/ChipGroup';
import type { Details } from '@/domain/entry/ticketDraft';
import type { Key } from '@/domain/reports/dimensions';
import { changeDraft, type TicketForm } from '@/hooks/useTicketForm';

export type ChoiceName = Exclude<keyof Details, 'isAir'> | 'betType' | 'fieldSize';

interface Props extends Omit<ChipGroupProps<Key>, 'value' | 'onChange'> {
  form: TicketForm;
  name: ChoiceName;
  required?: boolean;
}

/** One of a ticket's details. A second tap on a chip leaves the detail not entered. */
export function DraftChips({ form, name, required, ...chips }: Props): ReactElement {
  const value = useWatch({ control: form.control, name });
  // A carried-over value is often tapped out of habit, and that must not clear it.
  const lastTapped = useRef<Key>(null);

  function choose(tapped: Key): void {
    const clears = !required && tapped === value && tapped === lastTapped.current;
    lastTapped.current = tapped;
    changeDraft(form, { [name]: clears ? null : tapped });
  }

  return <ChipGroup {...chips} value={value} onChange={choose} />;
}
