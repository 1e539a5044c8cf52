import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Caption } from '@/components/ui/Caption';
import { YenField } from '@/components/ui/YenField';
import { changeSettings } from '@/domain/edits';
import { optional, stakeField } from '@/domain/fields';
import { ascending, oneTo } from '@/domain/lists';
import type { Yen } from '@/domain/money';
import { MAX_PRESETS } from '@/domain/settings';
import { useCommit } from '@/hooks/useCommit';
import { useWording } from '@/hooks/useWording';
import { inputProps } from '@/utils/inputProps';
import { FormDialog } from './FormDialog';

const SLOTS = oneTo(MAX_PRESETS);
const resolver = zodResolver(z.object({ amounts: z.array(optional(stakeField)) }));

export function PresetsDialog({
  presets,
  onClose,
}: {
  presets: readonly Yen[];
  onClose: () => void;
}): ReactElement {
  const { t } = useWording();
  const commit = useCommit();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { amounts: SLOTS.map((_, i) => String(presets[i] ?? '')) },
  });
  const save = handleSubmit(async ({ amounts }) => {
    const chosen = ascending(new Set(amounts.filter((amount) => amount !== null)));
    if (await commit(changeSettings({ presets: chosen }))) onClose();
  });
  return (
    <FormDialog title={t('settings.presets')} onSave={save} onClose={onClose}>
      <Caption>{t('settings.presetsHint')}</Caption>
      {SLOTS.map((n, i) => (
        <Controller
          key={n}
          control={control}
          name={`amounts.${i}`}
          render={(amount) => (
            <YenField label={t('settings.preset', { n })} {...inputProps(amount)} />
          )}
        />
      ))}
    </FormDialog>
  );
}
