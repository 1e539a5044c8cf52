import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { BackHeader } from '@/components/ui/BackHeader';
import { Body } from '@/components/ui/Body';
import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';
import { isProblem } from '@/domain/lines';
import { useWagerTotals } from '@/hooks/useTicketForm';
import { useWording } from '@/hooks/useWording';
import { joinPresent } from '@/utils/labels';
import { DraftAirSwitch } from './DraftAirSwitch';
import { TicketFields, type TicketFieldsProps } from './TicketFields';

/** In a narrower window the first row has no room for the air switch. */
const WIDE_WINDOW = 390;

interface Props extends TicketFieldsProps {
  title: string;
  actions: ReactNode;
  /** Stands before the fields, and `children` after them. */
  lead?: ReactNode;
  children?: ReactNode;
}

/** The screen that a new ticket, an edit and an imported row all share. */
export function TicketFormLayout({
  title,
  actions,
  lead,
  children,
  ...fields
}: Props): ReactElement {
  const { t } = useWording();
  const { form } = fields;
  const isWide = useWindowDimensions().width >= WIDE_WINDOW;
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const totals = useWagerTotals(form);
  const faulty = joinPresent(
    [
      errors.date && t('field.date'),
      !totals && errors.stake && t('field.stakeYen'),
      errors.payout && t('field.payoutYen'),
      isSubmitted && totals && isProblem(totals) && t('field.combinations'),
      errors.memo && t('field.memo'),
    ],
    t('common.separator'),
  );
  return (
    <Screen>
      <BackHeader title={title}>{!isWide && <DraftAirSwitch form={form} />}</BackHeader>
      <Body>
        {lead}
        <TicketFields {...fields} withAirSwitch={isWide} />
        <AfterFirstPaint>{children}</AfterFirstPaint>
      </Body>
      <Footer error={faulty && t('form.check', { fields: faulty })}>{actions}</Footer>
    </Screen>
  );
}
