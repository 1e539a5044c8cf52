import type { ReactElement } from 'react';
import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/constants/theme';
import type { Outcome } from '@/domain/ticket';
import { useWording } from '@/hooks/useWording';

const OUTCOME_TONES: Record<Outcome, Tone> = {
  pending: 'warning',
  refunded: 'primary',
  hit: 'profit',
  hitAtLoss: 'warning',
  miss: 'loss',
};

export function OutcomeTag({ outcome }: { outcome: Outcome }): ReactElement {
  const { words } = useWording();
  return <Tag label={words.outcome[outcome]} tone={OUTCOME_TONES[outcome]} />;
}
