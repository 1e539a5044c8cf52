import { useMemo, useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Footer } from '@/components/ui/Footer';
import { planRestore, withBlankPayoutsLost, type RestoreMode } from '@/domain/csv/restore';
import type { Sheet } from '@/domain/csv/sheet';
import { useLedgerAsOpened } from '@/hooks/useScreenState';
import { useWording } from '@/hooks/useWording';
import { SheetSummary } from './SheetSummary';
import { SheetTotals } from './SheetTotals';

const MODES: readonly RestoreMode[] = ['merge', 'replace'];
const BLANK_MEANINGS = ['miss', 'pending'] as const;

interface Props {
  name: string;
  sheet: Sheet;
  isBusy: boolean;
  onRestore: (sheet: Sheet, mode: RestoreMode) => void;
}

export function RestorePreview({ name, sheet: asRead, isBusy, onRestore }: Props): ReactElement {
  const { t, words } = useWording();
  const ledger = useLedgerAsOpened();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [blanksMean, setBlanksMean] = useState<(typeof BLANK_MEANINGS)[number] | null>(null);
  const sheet = useMemo(
    () => (blanksMean === 'miss' ? withBlankPayoutsLost(asRead) : asRead),
    [asRead, blanksMean],
  );
  const { addedCount, updatedCount, unchangedCount } = useMemo(
    () => planRestore(ledger, sheet, 'merge'),
    [ledger, sheet],
  );
  const awaitsAnswer = asRead.blankPayoutCount > 0 && blanksMean === null;
  const blanksQuestion = t('restore.blanksQuestion', { n: asRead.blankPayoutCount });
  return (
    <>
      <Body>
        {asRead.blankPayoutCount > 0 && (
          <Card title={blanksQuestion}>
            <ChipGroup
              layout="fill"
              label={t('restore.blanks')}
              options={BLANK_MEANINGS.map((value) => ({
                value,
                label: value === 'miss' ? t('result.shortcut.lost') : words.outcome[value],
              }))}
              value={blanksMean}
              onChange={setBlanksMean}
            />
          </Card>
        )}
        <SheetSummary name={name} sheet={sheet} />
        <Card title={t('restore.how')}>
          <ChipGroup
            layout="fill"
            label={t('restore.how')}
            options={MODES.map((value) => ({ value, label: t(`restore.mode.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          <AppText tone="secondary">
            {mode === 'merge'
              ? t('restore.mergeEffect', { addedCount, updatedCount, unchangedCount })
              : t('restore.replaceEffect', { n: ledger.tickets.length })}
          </AppText>
        </Card>
        <SheetTotals tickets={sheet.tickets} />
      </Body>
      {!isBusy && (
        <Footer>
          <Button
            fill
            disabled={awaitsAnswer}
            label={t(awaitsAnswer ? 'restore.answerFirst' : `restore.action.${mode}`)}
            onPress={() => onRestore(sheet, mode)}
          />
        </Footer>
      )}
    </>
  );
}
