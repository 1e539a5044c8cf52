import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Caption } from '@/components/ui/Caption';
import { YenField } from '@/components/ui/YenField';
import { changeSettings } from '@/domain/edits';
import { budgetField } from '@/domain/fields';
import type { Yen } from '@/domain/money';
import { useCommit } from '@/hooks/useCommit';
import { useWording } from '@/hooks/useWording';
import { inputProps } from '@/utils/inputProps';
import { FormDialog } from './FormDialog';

const resolver = zodResolver(z.object({ monthlyBudgetYen: budgetField }));

export function BudgetDialog({
  budgetYen,
  onClose,
}: {
  budgetYen: Yen | null;
  onClose: () => void;
}): ReactElement {
  const { t } = useWording();
  const commit = useCommit();
  const { control, handleSubmit, setFocus } = useForm({
    resolver,
    defaultValues: { monthlyBudgetYen: String(budgetYen ?? '') },
  });
  const budget = useController({ control, name: 'monthlyBudgetYen' });
  const save = handleSubmit(async (changes) => {
    if (await commit(changeSettings(changes))) onClose();
  });
  return (
    <FormDialog
      title={t('settings.budget')}
      onShow={() => setFocus('monthlyBudgetYen')}
      onSave={save}
      onClose={onClose}
    >
      <YenField
        labelPlace="hidden"
        label={t('settings.budget')}
        placeholder={t('settings.noBudget')}
        onSubmitEditing={() => save()}
        {...inputProps(budget)}
      />
      <Caption>{t('settings.budgetHint')}</Caption>
    </FormDialog>
  );
}
