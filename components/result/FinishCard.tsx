import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldSizeChips } from '@/components/ticket/FieldSizeChips';
import { Keypad } from '@/components/ticket/Keypad';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { firstOpenPlace, mayEndShort, withoutBike, withTappedBike } from '@/domain/entry/podium';
import { withFieldSize, type ResultDraft } from '@/domain/entry/resultDraft';
import { ascending, oneTo, toggled } from '@/domain/lists';
import { LARGEST_FIELD } from '@/domain/race';
import { useWording } from '@/hooks/useWording';
import { PlaceSlots } from './PlaceSlots';

interface Props {
  draft: ResultDraft;
  asksFieldSize: boolean;
  onChange: (changes: Partial<ResultDraft>) => void;
}

export function FinishCard({ draft, asksFieldSize, onChange }: Props): ReactElement {
  const { t } = useWording();
  const { podium, scratched, isVoid, endsShort } = draft;
  const [tiedPlace, setTiedPlace] = useState<number | null>(null);
  const [showsScratches, setShowsScratches] = useState(scratched.length > 0);
  const bikes = oneTo(draft.fieldSize ?? LARGEST_FIELD);

  const lastFilledPlace = Math.max(
    0,
    podium.findLastIndex((placed) => placed.length > 0),
  );

  function toggleScratches(): void {
    if (showsScratches) onChange({ scratched: [] });
    setShowsScratches(!showsScratches);
  }

  const toggles = [
    {
      label: t('result.deadHeat'),
      selected: tiedPlace !== null,
      disabled: isVoid,
      onPress: () => setTiedPlace(tiedPlace === null ? lastFilledPlace : null),
    },
    {
      label: t('result.scratch'),
      selected: showsScratches,
      disabled: isVoid,
      onPress: toggleScratches,
    },
    { label: t('result.void'), selected: isVoid, onPress: () => onChange({ isVoid: !isVoid }) },
  ];

  return (
    <Card>
      {isVoid ? (
        <Notice icon="information-circle-outline" text={t('result.voidHint')} />
      ) : (
        <>
          {asksFieldSize && (
            <>
              <Caption>{t('result.whichField')}</Caption>
              <FieldSizeChips
                value={draft.fieldSize}
                onChange={(fieldSize) => onChange(withFieldSize(draft, fieldSize))}
              />
            </>
          )}
          <PlaceSlots
            podium={podium}
            nextPlace={tiedPlace ?? firstOpenPlace(podium)}
            onChoosePlace={tiedPlace === null ? undefined : setTiedPlace}
          />
          <Keypad
            label={t('result.finishers')}
            keys={bikes}
            selected={podium.flat()}
            disabled={scratched}
            onPress={(bike) =>
              onChange({ podium: withTappedBike(podium, bike, tiedPlace), endsShort: false })
            }
          />
        </>
      )}
      <Row wrap style={styles.toggles}>
        {toggles.map((toggle) => (
          <Chip key={toggle.label} role="checkbox" style={styles.toggle} {...toggle} />
        ))}
      </Row>
      {!isVoid && tiedPlace !== null && <Caption>{t('result.deadHeatHint')}</Caption>}
      {!isVoid && showsScratches && (
        <>
          <Caption>{t('result.scratchHint')}</Caption>
          <Keypad
            label={t('result.scratched')}
            keys={bikes}
            selected={scratched}
            onPress={(bike) =>
              onChange({
                scratched: ascending(toggled(scratched, bike)),
                podium: withoutBike(podium, bike),
              })
            }
          />
        </>
      )}
      {!isVoid && mayEndShort(podium) && (
        <Chip
          role="checkbox"
          label={t('result.endsShort')}
          selected={endsShort}
          onPress={() => onChange({ endsShort: !endsShort })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggles: { gap: 6 },
  toggle: { flexGrow: 1, paddingHorizontal: 6 },
});
