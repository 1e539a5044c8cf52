import type { ReactElement } from 'react';
import type { Yen } from '@/domain/money';
import { toneOf } from '@/utils/colors';
import { NO_FIGURE, signedYen } from '@/utils/format';
import { AppText, type AppTextProps } from './AppText';

interface Props extends AppTextProps {
  /** Null when nothing has been decided yet. */
  profitYen: Yen | null;
}

export const ProfitText = ({ profitYen, ...props }: Props): ReactElement => (
  <AppText bold tone={toneOf(profitYen ?? 0)} {...props}>
    {profitYen === null ? NO_FIGURE : signedYen(profitYen)}
  </AppText>
);
