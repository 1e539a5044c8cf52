import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { ProfitText } from '@/components/ui/ProfitText';
import { Row } from '@/components/ui/Row';
import { Select } from '@/components/ui/Select';
import { confirmedRow, type ImportRow } from '@/domain/scan/importRow';
import { reviewRows, saveReviewed } from '@/domain/scan/review';
import { settledProfitOf } from '@/domain/ticket';
import { useCommitOnce } from '@/hooks/useCommitOnce';
import { useLedgerAsOpened } from '@/hooks/useScreenState';
import { useStores } from '@/hooks/useStores';
import { useWording } from '@/hooks/useWording';
import { siteOptions } from '@/utils/labels';
import { ReviewLine } from './ReviewLine';

interface Props {
  readRows: readonly ImportRow[];
  onSaved: () => void;
  /** Stands above the list. */
  children: ReactNode;
}

export function ImportReview({ readRows, onSaved, children }: Props): ReactElement {
  const navigation = useNavigation();
  const wording = useWording();
  const { t } = wording;
  const { replies } = useStores();
  const { tickets, sites } = useLedgerAsOpened();
  const commitOnce = useCommitOnce();
  const [rows, setRows] = useState(readRows);
  const [siteId, setSiteId] = useState<string | null>(null);
  const reviewed = useMemo(() => reviewRows(rows, tickets), [rows, tickets]);
  const checked = reviewed.flatMap(({ isChecked, entry }) => (isChecked && entry ? entry : []));

  const changeRow = (index: number, change: (row: ImportRow) => ImportRow): void =>
    setRows((current) => current.map((row, i) => (i === index ? change(row) : row)));

  function edit(index: number): void {
    const { draft, flagged, readLines } = rows[index];
    replies.expect('importRow', (entry) => changeRow(index, (row) => confirmedRow(row, entry)));
    navigation.navigate('ImportRow', { draft, flagged, readLines });
  }

  async function save(): Promise<void> {
    if (await commitOnce(saveReviewed(reviewed, siteId), t('import.saved', { n: checked.length })))
      onSaved();
  }

  return (
    <>
      <Body>
        {children}
        <Row>
          <Select
            look="field"
            label={t('import.site')}
            options={[
              ...siteOptions(sites, siteId, wording),
              { value: null, label: t('common.notEntered') },
            ]}
            value={siteId}
            onChange={setSiteId}
          />
        </Row>
        <Card list>
          {reviewed.map((row, i) => (
            <ReviewLine
              key={i}
              row={row}
              onEdit={() => edit(i)}
              onTick={(ticked) => changeRow(i, (current) => ({ ...current, ticked }))}
            />
          ))}
          <Caption style={styles.hint}>{t('import.reviewHint')}</Caption>
        </Card>
      </Body>
      <Footer
        summary={{
          label: t('import.selectedProfit', { n: checked.length }),
          figure: <ProfitText size="title" profitYen={settledProfitOf(checked)} />,
        }}
      >
        <Button
          fill
          disabled={checked.length === 0}
          label={t('import.save', { n: checked.length })}
          onPress={save}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingVertical: 10 } });
