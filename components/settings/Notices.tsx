import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useWording } from '@/hooks/useWording';

export function Notices({ title }: { title?: string }): ReactElement {
  const { t } = useWording();
  return (
    <Card title={title}>
      <Notice icon="ban-outline" text={t('notice.noBets')} />
      <Notice icon="business-outline" text={t('notice.noAffiliation')} />
      <Notice icon="shield-checkmark-outline" text={t('notice.privacy')} />
      <Notice icon="person-outline" text={t('notice.adults')} />
    </Card>
  );
}
