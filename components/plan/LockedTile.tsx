import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { useStores } from '@/hooks/useStores';
import { useWording } from '@/hooks/useWording';

interface Props {
  title: string;
  /** What it would show or allow. */
  teaser: string;
}

export function LockedTile({ title, teaser }: Props): ReactElement {
  const navigation = useNavigation();
  const { t } = useWording();
  const { isOnSale, standing } = useStore(useStores().plan);
  return (
    <Card role="group" aria-label={t('plan.locked', { title })} style={styles.tile}>
      <Icon name="lock-closed-outline" />
      <View style={styles.texts}>
        <AppText bold>{title}</AppText>
        <Caption>{teaser}</Caption>
        {!isOnSale && <Caption>{t('plan.notOnSale')}</Caption>}
      </View>
      {isOnSale && (
        <Chip
          selected
          label={t(standing === 'free' ? 'plan.tryFree' : 'plan.see')}
          onPress={() => navigation.navigate('Plan')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingHorizontal: 12,
  },
  texts: { flexGrow: 1, flexBasis: 120 },
});
