import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { LineSummary } from '@/components/ticket/LineSummary';
import { ErrorText } from '@/components/ui/ErrorText';
import { MenuRow } from '@/components/ui/MenuRow';
import { ticketsOfRace } from '@/domain/ledger';
import { isProblem, type Line } from '@/domain/lines';
import { knownFieldSize } from '@/domain/ticket';
import { useLedgerAsOpened } from '@/hooks/useScreenState';
import { useStores } from '@/hooks/useStores';
import { changeDraft, useWagerTotals, type TicketForm } from '@/hooks/useTicketForm';
import { useWording } from '@/hooks/useWording';

interface Props {
  form: TicketForm;
  /** What the editor starts from while the ticket has no lines. */
  suggestedLines?: readonly Line[];
}

export function LinesField({ form, suggestedLines = [] }: Props): ReactElement {
  const navigation = useNavigation();
  const { replies } = useStores();
  const { tickets } = useLedgerAsOpened();
  const { t, problem } = useWording();
  const [betType, lines] = useWatch({ control: form.control, name: ['betType', 'lines'] });
  const totals = useWagerTotals(form);

  function openEditor(): void {
    const draft = form.getValues();
    replies.expect('wager', (wager) => changeDraft(form, wager));
    navigation.navigate('Combinations', {
      betType,
      fieldSize: knownFieldSize([draft, ...ticketsOfRace(tickets, draft)]),
      lines: totals ? lines : suggestedLines,
    });
  }

  if (!totals)
    return <MenuRow icon="grid-outline" label={t('form.addLines')} onPress={openEditor} />;
  return (
    <>
      <MenuRow
        icon="grid-outline"
        label={t('form.editLines')}
        detail={
          isProblem(totals) ? undefined : t('unit.combinations', { n: totals.combinationCount })
        }
        onPress={openEditor}
      />
      <View style={styles.lines}>
        {lines.map((line, i) => (
          <LineSummary key={i} line={line} betType={betType} />
        ))}
        <ErrorText message={isProblem(totals) ? problem(totals) : null} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ lines: { gap: 6, paddingBottom: 12 } });
