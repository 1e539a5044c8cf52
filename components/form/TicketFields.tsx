import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { IsoDate } from '@/domain/dates';
import type { Line } from '@/domain/lines';
import type { TicketForm } from '@/hooks/useTicketForm';
import { AmountFields } from './AmountFields';
import { DetailFields } from './DetailFields';
import { Doubt } from './Doubt';
import { DraftAirSwitch } from './DraftAirSwitch';
import { LinesField } from './LinesField';
import { PlaceFields } from './PlaceFields';
import { RaceFields } from './RaceFields';

/** In a shorter window the stake chips would be out of sight, so the amounts move up. */
const TALL_WINDOW = 660;

export interface TicketFieldsProps {
  form: TicketForm;
  offersRefund?: boolean;
  suggestedLines?: readonly Line[];
  onDatePicked?: (date: IsoDate) => void;
}

export const TicketFields = memo(function TicketFields({
  form,
  offersRefund = false,
  suggestedLines,
  onDatePicked,
  withAirSwitch,
}: TicketFieldsProps & { withAirSwitch: boolean }): ReactElement {
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  return (
    <>
      <Doubt about={['venueId', 'date']}>
        <PlaceFields form={form} onDatePicked={onDatePicked}>
          {withAirSwitch && <DraftAirSwitch form={form} />}
        </PlaceFields>
      </Doubt>
      {isTall && <RaceFields form={form} />}
      <Doubt about={['stakeYen', 'payoutYen']}>
        <AmountFields form={form} offersRefund={offersRefund} />
      </Doubt>
      {!isTall && <RaceFields form={form} />}
      <Doubt about={['combinations']}>
        <Card list>
          <LinesField form={form} suggestedLines={suggestedLines} />
          <Divider />
          <DetailFields form={form} />
        </Card>
      </Doubt>
    </>
  );
});
