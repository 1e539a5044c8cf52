import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import type { CsvError } from '@/domain/csv/errors';
import { useWording } from '@/hooks/useWording';
import { joinPresent } from '@/utils/labels';

export function CsvErrors({
  name,
  errors,
}: {
  name: string;
  errors: readonly CsvError[];
}): ReactElement {
  const { t } = useWording();
  return (
    <Card title={name}>
      <Notice icon="alert-circle-outline" tone="loss" text={t('restore.refused')} />
      {errors.map(({ row, column, value, problem }, i) => {
        const place = joinPresent(
          [row && t('restore.row', { row }), column, value && t('restore.value', { value })],
          t('common.separator'),
        );
        return (
          <Fragment key={i}>
            <Divider />
            <View>
              {place !== '' && <AppText bold>{place}</AppText>}
              <AppText tone="secondary">{t(`csvProblem.${problem}`)}</AppText>
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}
