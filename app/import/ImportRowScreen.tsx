import type { ReactElement } from 'react';
import { DoubtsContext } from '@/components/form/Doubt';
import { TicketFormLayout } from '@/components/form/TicketFormLayout';
import { Button } from '@/components/ui/Button';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStores } from '@/hooks/useStores';
import { useTicketForm } from '@/hooks/useTicketForm';
import { useWording } from '@/hooks/useWording';
import type { ScreenProps } from '../routes';

export function ImportRowScreen({ route }: ScreenProps<'ImportRow'>): ReactElement {
  const { draft, flagged, readLines } = route.params;
  const { t } = useWording();
  const { replies } = useStores();
  const form = useTicketForm(draft);
  const guard = useLeaveGuard(form.formState.isDirty);

  const confirm = form.handleSubmit((entry) => {
    replies.send('importRow', entry);
    guard.leave();
  });

  return (
    <DoubtsContext value={flagged}>
      <TicketFormLayout
        offersRefund
        title={t('import.rowTitle')}
        form={form}
        suggestedLines={readLines}
        actions={<Button fill label={t('import.confirmRow')} onPress={() => confirm()} />}
      />
    </DoubtsContext>
  );
}
