import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/hooks/useStores';
import { useWording } from '@/hooks/useWording';
import { joinPresent } from '@/utils/labels';

export function PlanStatus(): ReactElement {
  const { t, date } = useWording();
  const { isOnSale, standing, entitlement } = useStore(useStores().plan);
  const terms =
    standing !== 'free' &&
    entitlement &&
    joinPresent(
      [
        entitlement.period && t(`plan.period.${entitlement.period}`),
        entitlement.trial && t('plan.trial'),
        entitlement.expiresAt &&
          t('plan.expiry', { date: date(entitlement.expiresAt, 'numericDay') }),
      ],
      t('common.separator'),
    );
  return (
    <Card title={t('plan.current')}>
      <AppText size="figure" bold>
        {t(standing === 'paid' ? 'plan.standard' : 'plan.free')}
      </AppText>
      {!!terms && <AppText tone="secondary">{terms}</AppText>}
      {(standing === 'expired' || standing === 'unverified') && (
        <Notice icon="warning-outline" tone="warning" text={t(`plan.${standing}`)} />
      )}
      {!isOnSale && <Notice icon="information-circle-outline" text={t('plan.notOnSale')} />}
    </Card>
  );
}
