import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { AirSwitch } from '@/components/ticket/AirSwitch';
import type { TicketForm } from '@/hooks/useTicketForm';

export function DraftAirSwitch({ form }: { form: TicketForm }): ReactElement {
  const { value, onChange } = useController({ control: form.control, name: 'isAir' }).field;
  return <AirSwitch isAir={value} onChange={onChange} />;
}
