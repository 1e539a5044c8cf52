import { useState, type ReactElement } from 'react';
import { MenuRow } from '@/components/ui/MenuRow';
import type { Yen } from '@/domain/money';
import { BudgetDialog } from './BudgetDialog';

interface Props {
  label: string;
  detail?: string;
  budgetYen: Yen | null;
}

export function BudgetRow({ budgetYen, ...texts }: Props): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <MenuRow icon="speedometer-outline" {...texts} onPress={() => setIsEditing(true)} />
      {isEditing && <BudgetDialog budgetYen={budgetYen} onClose={() => setIsEditing(false)} />}
    </>
  );
}
