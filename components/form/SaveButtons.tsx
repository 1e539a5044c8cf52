import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { settleByTotal } from '@/domain/settle';
import type { TicketEntry } from '@/domain/ticket';
import type { TicketForm } from '@/hooks/useTicketForm';
import { useWording } from '@/hooks/useWording';

interface Props {
  form: TicketForm;
  onSave: (entry: TicketEntry) => unknown;
}

export function SaveButtons({ form, onSave }: Props): ReactElement {
  const { t } = useWording();
  const [payout, refunded] = useWatch({ control: form.control, name: ['payout', 'refunded'] });
  const save = form.handleSubmit((entry) => onSave(entry));
  const saveAsLost = form.handleSubmit((entry) => onSave({ ...entry, ...settleByTotal(0) }));
  return (
    <>
      {payout === '' && !refunded && (
        <Button fill kind="secondary" label={t('form.saveAsLost')} onPress={() => saveAsLost()} />
      )}
      <Button fill label={t('common.save')} onPress={() => save()} />
    </>
  );
}
