import { Fragment, useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { groupBy } from '@/domain/lists';
import { searchVenues } from '@/domain/parse/venue';
import { useWording } from '@/hooks/useWording';
import { optionsOf } from '@/utils/labels';

interface Props {
  selected: string | null;
  /** Names the choice of no venue. */
  clearLabel: string;
  onSelect: (venueId: string | null) => void;
  onClose: () => void;
}

export function VenueDialog({ selected, clearLabel, onSelect, onClose }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [query, setQuery] = useState('');
  const byRegion = groupBy(searchVenues(query), ({ region }) => region);
  return (
    <Dialog title={t('dimension.venue')} onClose={onClose}>
      <TextField
        label={t('form.searchVenues')}
        labelPlace="hidden"
        placeholder={t('form.searchVenues')}
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {selected !== null && query === '' && (
        <Chip label={clearLabel} onPress={() => onSelect(null)} />
      )}
      {[...byRegion].map(([region, venues]) => (
        <Fragment key={region}>
          <Caption>{t(`region.${region}`)}</Caption>
          <ChipGroup
            label={t(`region.${region}`)}
            options={optionsOf(
              'venue',
              venues.map(({ id }) => id),
              wording,
            )}
            value={selected}
            onChange={onSelect}
          />
        </Fragment>
      ))}
      {byRegion.size === 0 && <AppText tone="secondary">{t('form.noVenueFound')}</AppText>}
    </Dialog>
  );
}
