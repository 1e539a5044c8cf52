import type { ReactElement } from 'react';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { Yen } from '@/domain/money';
import { parseYen } from '@/domain/parse/amount';
import { grouped } from '@/utils/format';

interface Props {
  label: string;
  amounts: readonly Yen[];
  /** The text of the field that the chips fill in. */
  text: string;
  onChange: (text: string) => void;
}

export const StakeChips = ({ label, amounts, text, onChange }: Props): ReactElement => (
  <ChipGroup
    layout="fill"
    label={label}
    options={amounts.map((value) => ({ value, label: grouped(value) }))}
    value={parseYen(text)}
    onChange={(amount) => onChange(String(amount))}
  />
);
