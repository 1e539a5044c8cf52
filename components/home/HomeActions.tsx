import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PillActions } from '@/components/ui/PillActions';
import type { Ticket } from '@/domain/ticket';
import { useIsAir } from '@/hooks/useScreenState';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';

export function HomeActions({
  oldestPending,
}: {
  oldestPending: Ticket | undefined;
}): ReactElement {
  const navigation = useNavigation();
  const isAir = useIsAir();
  const toast = useToast();
  const { t } = useWording();

  function openResults(): void {
    if (oldestPending) navigation.navigate('Result', { ticket: oldestPending });
    else toast(t(isAir ? 'home.noAirPending' : 'home.nothingPending'));
  }

  return (
    <PillActions
      actions={[
        {
          icon: 'add',
          label: t('home.add'),
          selected: true,
          onPress: () => navigation.navigate('QuickAdd'),
        },
        {
          icon: 'scan-outline',
          label: t('home.import'),
          onPress: () => navigation.navigate('Import'),
        },
        { icon: 'flag-outline', label: t('home.results'), onPress: openResults },
      ]}
    />
  );
}
