import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VenueDialog } from '@/components/form/VenueDialog';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Select } from '@/components/ui/Select';
import { LAYOUT } from '@/constants/theme';
import { BET_TYPES, type BetType } from '@/domain/betTypes';
import type { Period } from '@/domain/dates';
import { venueName } from '@/domain/venues';
import { useWording } from '@/hooks/useWording';
import { optionsOf } from '@/utils/labels';
import { PeriodChip } from './PeriodChip';

export interface Filters {
  period: Period;
  venue: string | null;
  betType: BetType | null;
}

interface Props extends Filters {
  onChange: (changes: Partial<Filters>) => void;
}

export function HistoryFilters({ period, venue, betType, onChange }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [picksVenue, setPicksVenue] = useState(false);

  function chooseVenue(venueId: string | null): void {
    setPicksVenue(false);
    onChange({ venue: venueId });
  }

  return (
    <Row wrap style={styles.filters}>
      <PeriodChip period={period} onChange={(chosen) => onChange({ period: chosen })} />
      <Chip
        label={venue ? venueName(venue, wording.language) : t('dimension.venue')}
        selected={venue !== null}
        trailingIcon="caret-down"
        onPress={() => setPicksVenue(true)}
      />
      <Select
        look="chip"
        label={t('dimension.betType')}
        options={[
          { value: null, label: t('history.anyBetType') },
          ...optionsOf('betType', BET_TYPES, wording),
        ]}
        value={betType}
        onChange={(chosen) => onChange({ betType: chosen })}
      />
      {picksVenue && (
        <VenueDialog
          selected={venue}
          clearLabel={t('history.anyVenue')}
          onSelect={chooseVenue}
          onClose={() => setPicksVenue(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingHorizontal: LAYOUT.gutter, paddingBottom: LAYOUT.gap },
});
