import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RADII } from '@/constants/theme';
import { BET_TYPES } from '@/domain/betTypes';
import { RACE_NUMBERS, SESSIONS } from '@/domain/race';
import type { TicketForm } from '@/hooks/useTicketForm';
import { useWording } from '@/hooks/useWording';
import { optionsOf } from '@/utils/labels';
import { Doubt } from './Doubt';
import { DraftChips } from './DraftChips';

const RACE_OPTIONS = RACE_NUMBERS.map((value) => ({ value, label: `${value}R` }));

export function RaceFields({ form }: { form: TicketForm }): ReactElement {
  const wording = useWording();
  const { t, words } = wording;
  const lines = useWatch({ control: form.control, name: 'lines' });
  return (
    <>
      <DraftChips
        form={form}
        name="session"
        layout="fill"
        label={t('dimension.session')}
        options={SESSIONS.map((value) => ({
          value,
          label: value === 'midnight' ? t('form.midnightInShort') : words.session[value],
        }))}
      />
      <Doubt about={['raceNo']}>
        <Card style={styles.races}>
          <DraftChips
            form={form}
            name="raceNo"
            layout="fill"
            label={t('field.raceNo')}
            options={RACE_OPTIONS}
            chipStyle={styles.race}
          />
        </Card>
      </Doubt>
      <Doubt about={['betType']}>
        <Row>
          <DraftChips
            form={form}
            name="betType"
            layout="scroll"
            required={lines.length > 0}
            label={t('dimension.betType')}
            options={optionsOf('betType', BET_TYPES, wording)}
          />
        </Row>
      </Doubt>
    </>
  );
}

const styles = StyleSheet.create({
  races: { padding: 10 },
  race: { flexBasis: '14%', minWidth: 0, paddingHorizontal: 0, borderRadius: RADII.input },
});
