import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Stepper } from '@/components/ui/Stepper';
import { shiftMonth, type IsoMonth } from '@/domain/dates';
import { useWording } from '@/hooks/useWording';

interface Props {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
}

export function MonthStepper({ month, onChange }: Props): ReactElement {
  const wording = useWording();
  return (
    <Stepper onStep={(step) => onChange(shiftMonth(month, step))}>
      <AppText role="heading" size="title" bold centered>
        {wording.period(month)}
      </AppText>
    </Stepper>
  );
}
