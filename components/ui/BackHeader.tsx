import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

export function BackHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const navigation = useNavigation();
  const { t } = useWording();
  return (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" size="title" bold centered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 6, gap: 0 },
  title: { flex: 1 },
  trailing: { minWidth: LAYOUT.touchTarget, paddingRight: 10 },
});
