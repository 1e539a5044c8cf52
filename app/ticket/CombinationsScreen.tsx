import { useCallback, useState, type ReactElement } from 'react';
import { BetSelects } from '@/components/editor/BetSelects';
import { FieldSizeDialog } from '@/components/editor/FieldSizeDialog';
import { LineKeys } from '@/components/editor/LineKeys';
import { LineList } from '@/components/editor/LineList';
import { LineStake } from '@/components/editor/LineStake';
import { NotationRow } from '@/components/editor/NotationRow';
import type { KeyValue } from '@/components/ticket/BikeKey';
import { CombinationList } from '@/components/ticket/CombinationList';
import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/BackHeader';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';
import {
  LINE_MODES,
  notationOf,
  withKey,
  withMode,
  withTyped,
  type LineDraft,
} from '@/domain/entry/lineDraft';
import {
  checkWager,
  startWagerDraft,
  withActiveLine,
  withNewLine,
} from '@/domain/entry/wagerDraft';
import { combinationsOf } from '@/domain/lines';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStores } from '@/hooks/useStores';
import { useWording } from '@/hooks/useWording';
import { yen } from '@/utils/format';
import { joinPresent } from '@/utils/labels';
import type { ScreenProps } from '../routes';

/** Every line passes through these while it is entered, so they are not shown until Done. */
const ON_THE_WAY = [
  'unfinishedLine',
  'unreadablePicks',
  'wrongColumnCount',
  'noCombinations',
  'required',
  'notAStake',
];

export function CombinationsScreen({ route }: ScreenProps<'Combinations'>): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { replies } = useStores();
  const [firstDraft] = useState(() => startWagerDraft(route.params));
  const [draft, setDraft] = useState(firstDraft);
  const [refusedDraft, setRefusedDraft] = useState<typeof draft | null>(null);
  const [declinedFieldSize, setDeclinedFieldSize] = useState(false);
  const guard = useLeaveGuard(draft !== firstDraft);

  const { betType, fieldSize } = draft;
  const { checkedLines, lines, combinationCount, stakeYen, problem } = checkWager(draft);
  const line = draft.lines[draft.active];
  const checked = checkedLines[draft.active];
  const needsFieldSize = problem?.code === 'needsFieldSize';
  const showsProblem =
    problem !== null && (draft === refusedDraft || !ON_THE_WAY.includes(problem.code));
  const stakes = new Set(lines.map((sound) => sound.stakeYen));
  const tally = joinPresent(
    [t('unit.combinations', { n: combinationCount }), stakes.size === 1 && yen(lines[0].stakeYen)],
    ' × ',
  );

  const changeLine = (change: (line: LineDraft) => LineDraft): void =>
    setDraft(withActiveLine(draft, change));
  const pressKey = useCallback(
    (place: number, key: KeyValue) =>
      setDraft((current) =>
        withActiveLine(current, (active) => withKey(active, place, key, current)),
      ),
    [],
  );

  function finish(): void {
    if (problem) return setRefusedDraft(draft);
    replies.send(
      'wager',
      lines.length > 0 ? { betType, fieldSize, lines } : { ...route.params, lines },
    );
    guard.leave();
  }

  return (
    <Screen>
      <BackHeader title={t('field.combinations')} />
      <Body>
        <BetSelects
          bet={draft}
          needsFieldSize={needsFieldSize}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
        />
        <ChipGroup
          layout="fill"
          label={t('editor.modes')}
          options={LINE_MODES.map((value) => ({ value, label: t(`editor.mode.${value}`) }))}
          value={line.mode}
          onChange={(mode) => changeLine((active) => withMode(active, mode, betType))}
        />
        <LineKeys line={line} bet={draft} onKey={pressKey} />
        <NotationRow
          notation={notationOf(line, betType)}
          onType={(text) => changeLine((active) => withTyped(active, text))}
          onAddLine={checked.line ? () => setDraft(withNewLine(draft)) : undefined}
        />
        <LineStake
          stake={line.stake}
          problem={showsProblem ? checked.stakeProblem : null}
          onChange={(stake) => changeLine((active) => ({ ...active, stake }))}
        />
        {(draft.lines.length > 1 || !checked.isBlank) && (
          <LineList draft={draft} checkedLines={checkedLines} onChange={setDraft} />
        )}
        {lines.length > 0 && (
          <Card title={t('editor.expanded')}>
            <CombinationList combinations={combinationsOf(lines, draft)} betType={betType} />
          </Card>
        )}
      </Body>
      <Footer
        error={showsProblem ? wording.problem(problem) : null}
        summary={{
          label: tally,
          figure: (
            <AppText size="title" bold>
              {yen(stakeYen)}
            </AppText>
          ),
        }}
      >
        <Button fill label={t('editor.done')} onPress={finish} />
      </Footer>
      {needsFieldSize && !declinedFieldSize && (
        <FieldSizeDialog
          onChoose={(size) => setDraft({ ...draft, fieldSize: size })}
          onClose={() => setDeclinedFieldSize(true)}
        />
      )}
    </Screen>
  );
}
