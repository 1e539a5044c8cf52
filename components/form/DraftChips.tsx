import type { ReactElement } from 'react';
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

/** One of a ticket's details. Tapping the chosen chip again leaves it not entered. */
export function DraftChips({ form, name, required, ...chips }: Props): ReactElement {
  const value = useWatch({ control: form.control, name });
  return (
    <ChipGroup
      {...chips}
      value={value}
      onChange={(tapped) =>
        changeDraft(form, { [name]: tapped === value && !required ? null : tapped })
      }
    />
  );
}
