import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LockedTile } from '@/components/plan/LockedTile';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { COLORS, RADII } from '@/constants/theme';
import { FREE_IMAGES_A_MONTH } from '@/domain/plan';
import { useWording } from '@/hooks/useWording';
import type { Batch } from '@/store/readImages';

interface Props {
  imagesLeft: number;
  batch: Batch | null;
}

/** The allowance, and what became of the images that gave nothing. */
export function ImportNotices({ imagesLeft, batch }: Props): ReactElement {
  const { t } = useWording();
  const mishaps = [
    ...(batch?.fruitless ?? []).map(({ position, cause }) =>
      t(`import.fruitless.${cause}`, { position }),
    ),
    ...(batch?.blockedCount ? [t('import.blocked', { n: batch.blockedCount })] : []),
  ];
  return (
    <>
      <Row>
        <Icon name="shield-checkmark-outline" size={18} />
        <Caption style={styles.privacy}>{t('import.privacy')}</Caption>
        <AppText style={styles.allowance}>
          {imagesLeft === Infinity ? t('import.unlimited') : t('import.left', { n: imagesLeft })}
        </AppText>
      </Row>
      {mishaps.length > 0 && (
        <Card>
          {mishaps.map((text) => (
            <Notice key={text} icon="alert-circle-outline" tone="warning" text={text} />
          ))}
        </Card>
      )}
      {imagesLeft === 0 && (
        <LockedTile
          title={t('import.limitTitle')}
          teaser={t('import.limitTeaser', { n: FREE_IMAGES_A_MONTH })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  privacy: { flex: 1 },
  allowance: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    overflow: 'hidden',
    borderRadius: RADII.chip,
    backgroundColor: COLORS.glass,
  },
});
