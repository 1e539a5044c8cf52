import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { PlanStatus } from '@/components/plan/PlanStatus';
import { BackHeader } from '@/components/ui/BackHeader';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Footer } from '@/components/ui/Footer';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { BILLING_PERIODS, FREE_IMAGES_A_MONTH, type BillingPeriod } from '@/domain/plan';
import { useStores } from '@/hooks/useStores';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import type { PlanOutcome } from '@/store/planStore';

const PAID_FEATURES = ['conditions', 'matrix', 'habits', 'rebates', 'imports'] as const;
const FREE_FEATURES = ['recording', 'reports', 'csv', 'imports'] as const;

export function PlanScreen(): ReactElement {
  const { t } = useWording();
  const toast = useToast();
  const { isOnSale, standing, purchase, restore } = useStore(useStores().plan);
  const [period, setPeriod] = useState<BillingPeriod>('monthly');
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const canBuy = isOnSale && (standing === 'free' || standing === 'expired');

  async function askStore(request: () => Promise<PlanOutcome>): Promise<void> {
    setError(null);
    setIsBusy(true);
    const outcome = await request();
    setIsBusy(false);
    if (outcome === 'started' || outcome === 'restored') toast(t(`plan.outcome.${outcome}`));
    else if (outcome !== 'cancelled') setError(t(`plan.outcome.${outcome}`));
  }

  const restoreButton = (
    <Button
      fill={!canBuy}
      kind="secondary"
      disabled={isBusy}
      label={t('plan.restore')}
      onPress={() => askStore(restore)}
    />
  );
  const buyLabel = t(standing === 'free' ? 'plan.startTrial' : 'plan.renew');
  return (
    <Screen>
      <BackHeader title={t('plan.title')} />
      <Body>
        <PlanStatus />
        <Card title={t('plan.adds')}>
          {PAID_FEATURES.map((feature) => (
            <Notice
              key={feature}
              icon="add-circle-outline"
              text={t(`plan.paidFeature.${feature}`)}
            />
          ))}
        </Card>
        {canBuy && (
          <Card title={t('plan.billing')}>
            <ChipGroup
              layout="fill"
              label={t('plan.billing')}
              options={BILLING_PERIODS.map((value) => ({
                value,
                label: t(`plan.period.${value}`),
              }))}
              value={period}
              onChange={setPeriod}
            />
            <Caption>{t('plan.priceNote')}</Caption>
            {restoreButton}
          </Card>
        )}
        <Card title={t('plan.freeForGood')}>
          {FREE_FEATURES.map((feature) => (
            <Notice
              key={feature}
              icon="checkmark"
              text={t(`plan.freeFeature.${feature}`, { n: FREE_IMAGES_A_MONTH })}
            />
          ))}
          <Caption>{t('plan.promise')}</Caption>
        </Card>
      </Body>
      {isOnSale && (
        <Footer error={error}>
          {canBuy ? (
            <Button
              fill
              disabled={isBusy}
              label={isBusy ? t('plan.contacting') : buyLabel}
              onPress={() => askStore(() => purchase(period))}
            />
          ) : (
            restoreButton
          )}
        </Footer>
      )}
    </Screen>
  );
}
