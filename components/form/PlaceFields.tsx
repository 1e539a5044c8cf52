import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateDialog } from '@/components/calendar/DateDialog';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldButton } from '@/components/ui/FieldButton';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { yearOf, type IsoDate } from '@/domain/dates';
import { meetsOn, movedTo, type Place } from '@/domain/entry/ticketDraft';
import { VENUE_BY_ID, venueName } from '@/domain/venues';
import { useLedgerAsOpened, useToday } from '@/hooks/useScreenState';
import { changeDraft, type TicketForm } from '@/hooks/useTicketForm';
import { useWording } from '@/hooks/useWording';
import { joinPresent, keyLabel, optionsOf } from '@/utils/labels';
import { VenueDialog } from './VenueDialog';
import { YesterdayChip } from './YesterdayChip';

const MOST_VENUES_BESIDE_LABEL = 3;

interface Props {
  form: TicketForm;
  onDatePicked?: (date: IsoDate) => void;
  /** Ends the first row. */
  children?: ReactNode;
}

/** The venue and the day, and under them that day's venues, one tap away. */
export function PlaceFields({ form, onDatePicked, children }: Props): ReactElement {
  const wording = useWording();
  const { t, language } = wording;
  const { tickets } = useLedgerAsOpened();
  const today = useToday();
  const [date, venueId] = useWatch({ control: form.control, name: ['date', 'venueId'] });
  const [picker, setPicker] = useState<'venue' | 'date' | null>(null);

  function moveTo(place: Partial<Place>): void {
    setPicker(null);
    changeDraft(form, movedTo(place, form.getValues(), tickets));
    if (place.date) onDatePicked?.(place.date);
  }

  const venueText = venueId && venueName(venueId, language);
  const trackText = venueId && keyLabel('trackLength', VENUE_BY_ID[venueId].trackLengthM, wording);
  const dateText =
    date && wording.date(date, yearOf(date) === yearOf(today) ? 'shortDay' : 'numericDay');
  const dateTone = date === today ? 'primary' : 'warning';
  const venuesOfDay = [...meetsOn(tickets, date).keys()];
  const venuesLabel = t(date === today ? 'form.todaysVenues' : 'form.thatDaysVenues');
  return (
    <>
      <Row wrap>
        <FieldButton
          aria-label={joinPresent(
            [t('dimension.venue'), joinPresent([venueText, trackText])],
            ': ',
          )}
          style={styles.venue}
          onPress={() => setPicker('venue')}
        >
          <Icon name="location-outline" size={18} />
          <Row wrap style={styles.venueTexts}>
            <AppText size="label" bold={!!venueId}>
              {venueText ?? t('dimension.venue')}
            </AppText>
            {venueId && <Caption>{trackText}</Caption>}
          </Row>
        </FieldButton>
        <FieldButton
          aria-label={joinPresent([t('field.date'), dateText], ': ')}
          highlighted={date !== today}
          onPress={() => setPicker('date')}
        >
          <Icon name="calendar-clear-outline" size={16} tone={dateTone} />
          <AppText size="label" tone={dateTone}>
            {dateText || t('field.date')}
          </AppText>
        </FieldButton>
        {children}
      </Row>
      <Row>
        {venuesOfDay.length === 0 && (
          <Caption style={styles.filling}>{t('form.onlyStakeNeeded')}</Caption>
        )}
        {venuesOfDay.length > 0 && (
          <>
            {venuesOfDay.length <= MOST_VENUES_BESIDE_LABEL && (
              <AppText size="caption">{venuesLabel}</AppText>
            )}
            <View style={styles.filling}>
              <ChipGroup
                label={venuesLabel}
                options={optionsOf('venue', venuesOfDay, wording)}
                value={venueId}
                chipStyle={styles.venueChip}
                onChange={(id) => moveTo({ venueId: id })}
              />
            </View>
          </>
        )}
        <YesterdayChip date={date} today={today} onChange={(day) => moveTo({ date: day })} />
      </Row>
      {picker === 'venue' && (
        <VenueDialog
          selected={venueId}
          clearLabel={t('form.noVenue')}
          onSelect={(id) => moveTo({ venueId: id })}
          onClose={() => setPicker(null)}
        />
      )}
      {picker === 'date' && (
        <DateDialog
          selected={date || null}
          onSelect={(day) => moveTo({ date: day })}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  venue: { flexGrow: 1, flexBasis: 145 },
  venueTexts: { flex: 1, columnGap: 5, rowGap: 0 },
  venueChip: { paddingHorizontal: 10 },
  filling: { flex: 1 },
});
