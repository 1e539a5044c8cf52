import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { YenField } from '@/components/ui/YenField';
import { isProblem } from '@/domain/lines';
import { useLedgerAsOpened } from '@/hooks/useScreenState';
import { changeDraft, useWagerTotals, type TicketForm } from '@/hooks/useTicketForm';
import { useWording } from '@/hooks/useWording';
import { yen } from '@/utils/format';
import { inputProps } from '@/utils/inputProps';
import { StakeChips } from './StakeChips';

interface Props {
  form: TicketForm;
  /** A new ticket is seldom a refund, so only the edit forms offer that. */
  offersRefund: boolean;
}

export function AmountFields({ form, offersRefund }: Props): ReactElement {
  const { t, words } = useWording();
  const { presets } = useLedgerAsOpened().settings;
  const { control } = form;
  const refunded = useWatch({ control, name: 'refunded' });
  const totals = useWagerTotals(form);
  return (
    <Card>
      {totals ? (
        <Row spread wrap>
          <Caption>{t('form.stakeFromLines')}</Caption>
          <AppText size="figure" bold>
            {yen(isProblem(totals) ? null : totals.stakeYen)}
          </AppText>
        </Row>
      ) : (
        <Controller
          control={control}
          name="stake"
          render={(stake) => (
            <>
              <YenField
                large
                label={t('field.stakeYen')}
                placeholder={t('form.stakeHint')}
                {...inputProps(stake)}
              />
              <StakeChips
                label={t('settings.presets')}
                amounts={presets}
                text={stake.field.value}
                onChange={stake.field.onChange}
              />
            </>
          )}
        />
      )}
      <Divider />
      {!refunded && (
        <Controller
          control={control}
          name="payout"
          render={(payout) => (
            <YenField
              label={t('field.payoutYen')}
              placeholder={t('form.payoutHint')}
              {...inputProps(payout)}
            />
          )}
        />
      )}
      {offersRefund && (
        <Row spread>
          <Caption>{t('form.refundHint')}</Caption>
          <Chip
            role="checkbox"
            label={words.outcome.refunded}
            selected={refunded}
            onPress={() => changeDraft(form, { refunded: !refunded })}
          />
        </Row>
      )}
    </Card>
  );
}
