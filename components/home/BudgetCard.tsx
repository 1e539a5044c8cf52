import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BudgetRow } from '@/components/settings/BudgetRow';
import { Bar } from '@/components/ui/Bar';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { COLORS } from '@/constants/theme';
import { budgetUse } from '@/domain/budget';
import type { Yen } from '@/domain/money';
import { useWording } from '@/hooks/useWording';
import { yen } from '@/utils/format';

const BAR_COLORS = { within: COLORS.white, near: COLORS.warning, spent: COLORS.loss };

interface Props {
  spentYen: Yen;
  budgetYen: Yen | null;
}

export function BudgetCard({ spentYen, budgetYen }: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useWording();
  if (budgetYen === null) {
    return (
      <Card list>
        <BudgetRow label={t('budget.prompt')} budgetYen={null} />
      </Card>
    );
  }

  const { level, percent, leftYen } = budgetUse(spentYen, budgetYen);
  const balance = t(leftYen < 0 ? 'budget.over' : 'budget.left', {
    amount: yen(Math.abs(leftYen)),
  });
  return (
    <Card
      title={t('budget.title')}
      aside={<Caption>{`${yen(spentYen)} / ${yen(budgetYen)}`}</Caption>}
    >
      <Bar label={t('budget.title')} share={spentYen / budgetYen} color={BAR_COLORS[level]} />
      {level === 'within' ? (
        <Caption>{balance}</Caption>
      ) : (
        <>
          <Notice
            icon="warning-outline"
            tone={level === 'near' ? 'warning' : 'loss'}
            text={t('budget.used', { percent, balance })}
          />
          <TextLink label={t('budget.help')} onPress={() => navigation.navigate('Help')} />
        </>
      )}
    </Card>
  );
}
