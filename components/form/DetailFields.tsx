import { Fragment, useState, type ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { MenuRow } from '@/components/ui/MenuRow';
import { TextField } from '@/components/ui/TextField';
import { ANCHOR_POSITIONS, FIELD_SIZES, GRADES, MEET_DAYS, RACE_CLASSES } from '@/domain/race';
import type { DimensionId, Key } from '@/domain/reports/dimensions';
import { useLedgerAsOpened } from '@/hooks/useScreenState';
import type { TicketForm } from '@/hooks/useTicketForm';
import { useWording } from '@/hooks/useWording';
import { inputProps } from '@/utils/inputProps';
import { joinPresent, keyLabel, optionsOf, siteOptions } from '@/utils/labels';
import { DraftChips, type ChoiceName } from './DraftChips';

const DETAILS: readonly { name: ChoiceName; dimension: DimensionId; keys?: readonly Key[] }[] = [
  { name: 'siteId', dimension: 'site' },
  { name: 'fieldSize', dimension: 'fieldSize', keys: FIELD_SIZES },
  { name: 'grade', dimension: 'grade', keys: GRADES },
  { name: 'raceClass', dimension: 'raceClass', keys: RACE_CLASSES },
  { name: 'meetDay', dimension: 'meetDay', keys: MEET_DAYS },
  { name: 'anchorPosition', dimension: 'anchorPosition', keys: ANCHOR_POSITIONS },
];
const DETAIL_NAMES = DETAILS.map(({ name }) => name);

/** The optional details, folded into one line until they are wanted. */
export function DetailFields({ form }: { form: TicketForm }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { sites } = useLedgerAsOpened();
  const { control } = form;
  const values = useWatch({ control, name: DETAIL_NAMES });
  const { errors } = useFormState({ control, name: 'memo' });
  const [wasOpened, setWasOpened] = useState(form.getValues('memo') !== '');
  const isOpen = wasOpened || errors.memo !== undefined;
  const entered = DETAILS.map(
    ({ dimension }, i) => values[i] && keyLabel(dimension, values[i], wording, sites),
  );
  return (
    <>
      <MenuRow
        icon="options-outline"
        label={t('form.details')}
        detail={joinPresent(entered, t('common.separator')) || t('form.detailsHint')}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setWasOpened(!isOpen)}
      />
      {isOpen && (
        <View style={styles.details}>
          {DETAILS.map(({ name, dimension, keys }) => (
            <Fragment key={name}>
              <Caption>{t(`dimension.${dimension}`)}</Caption>
              <DraftChips
                form={form}
                name={name}
                label={t(`dimension.${dimension}`)}
                layout={keys ? 'fill' : 'wrap'}
                options={
                  keys
                    ? optionsOf(dimension, keys, wording)
                    : siteOptions(sites, form.getValues('siteId'), wording)
                }
              />
            </Fragment>
          ))}
          <Controller
            control={control}
            name="memo"
            render={(memo) => (
              <TextField
                multiline
                label={t('field.memo')}
                style={styles.memo}
                {...inputProps(memo)}
              />
            )}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8, paddingBottom: 12 },
  memo: { minHeight: 72, paddingVertical: 10, textAlignVertical: 'top' },
});
