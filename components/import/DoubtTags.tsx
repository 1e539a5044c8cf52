import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import type { ScannedField } from '@/domain/scan/scannedRow';
import { useWording } from '@/hooks/useWording';

export function DoubtTags({ fields }: { fields: readonly ScannedField[] }): ReactElement {
  const { t } = useWording();
  return (
    <Row wrap style={styles.tags}>
      {fields.map((field) => (
        <Tag key={field} tone="warning" label={t('import.doubt', { field: t(`field.${field}`) })} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { gap: 4 } });
