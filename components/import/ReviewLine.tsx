import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TicketFigure } from '@/components/ticket/TicketFigure';
import { TicketSummary } from '@/components/ticket/TicketSummary';
import { Caption } from '@/components/ui/Caption';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/theme';
import type { ReviewedRow } from '@/domain/scan/review';
import { useWording } from '@/hooks/useWording';
import { yen } from '@/utils/format';
import { raceLabel } from '@/utils/labels';
import { DoubtTags } from './DoubtTags';

interface Props {
  row: ReviewedRow;
  onTick: (ticked: boolean) => void;
  onEdit: () => void;
}

export function ReviewLine({ row, onTick, onEdit }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { draft, entry, flagged, isChecked, isDuplicate, settles } = row;
  const isDoubtful = flagged.length > 0;
  const shown = {
    combinationCount: 0,
    ...draft,
    ...entry,
    lines: draft.lines.length > 0 ? draft.lines : row.readLines,
  };
  const tag = isDoubtful ? (
    <Tag tone="warning" label={t('import.needsCheck')} />
  ) : (
    isDuplicate && !settles && <Tag tone="primary" label={t('import.duplicate')} />
  );
  return (
    <Row style={styles.line}>
      <IconButton
        role="checkbox"
        aria-checked={isChecked}
        icon={isChecked ? 'checkbox-outline' : 'square-outline'}
        label={t(settles ? 'import.settleRow' : 'import.saveRow', {
          race: raceLabel(draft, wording),
        })}
        onPress={isDoubtful ? onEdit : () => onTick(!isChecked)}
      />
      <Touchable style={styles.ticket} onPress={onEdit}>
        <TicketSummary withDate ticket={shown}>
          {entry && (
            <Caption>
              {t('import.amounts', { stake: yen(entry.stakeYen), payout: yen(entry.payoutYen) })}
            </Caption>
          )}
          {isDoubtful && <DoubtTags fields={flagged} />}
          {settles && <Caption tone="warning">{t('import.settlesHint')}</Caption>}
        </TicketSummary>
        <TicketFigure entry={entry} tag={tag} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 0, marginLeft: -11 },
  ticket: { flex: 1, paddingVertical: 10, borderBottomWidth: 1, borderBottomColor: COLORS.glass },
});
