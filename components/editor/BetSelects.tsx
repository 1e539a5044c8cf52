import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { Select } from '@/components/ui/Select';
import { BET_TYPES } from '@/domain/betTypes';
import type { Bet } from '@/domain/expansion';
import { FIELD_SIZES } from '@/domain/race';
import { useWording } from '@/hooks/useWording';
import { optionsOf } from '@/utils/labels';

interface Props {
  bet: Bet;
  needsFieldSize: boolean;
  onChange: (changes: Partial<Bet>) => void;
}

export function BetSelects({ bet, needsFieldSize, onChange }: Props): ReactElement {
  const wording = useWording();
  return (
    <Row>
      <Select
        look="field"
        label={wording.t('dimension.betType')}
        options={optionsOf('betType', BET_TYPES, wording)}
        value={bet.betType}
        onChange={(betType) => onChange({ betType })}
      />
      <Select
        look="field"
        label={wording.t('dimension.fieldSize')}
        highlighted={needsFieldSize}
        options={optionsOf('fieldSize', [...FIELD_SIZES, null], wording)}
        value={bet.fieldSize}
        onChange={(fieldSize) => onChange({ fieldSize })}
      />
    </Row>
  );
}
