import type { ReactElement } from 'react';
import { ChipGroup, type ChoiceProps } from '@/components/ui/ChipGroup';
import { FIELD_SIZES, type FieldSize } from '@/domain/race';
import { useWording } from '@/hooks/useWording';
import { optionsOf } from '@/utils/labels';

export function FieldSizeChips(
  props: Pick<ChoiceProps<FieldSize>, 'value' | 'onChange'>,
): ReactElement {
  const wording = useWording();
  return (
    <ChipGroup
      label={wording.t('dimension.fieldSize')}
      options={optionsOf('fieldSize', FIELD_SIZES, wording)}
      {...props}
    />
  );
}
