import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/BackHeader';
import { Body } from '@/components/ui/Body';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { HELP_CONTACTS } from '@/constants/helpContacts';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';

export function HelpScreen(): ReactElement {
  const { t } = useWording();
  const toast = useToast();
  const open = (url: string) => () =>
    Linking.openURL(url).catch(() => toast(t('help.cannotOpen'), 'failed'));
  return (
    <Screen>
      <BackHeader title={t('help.title')} />
      <Body>
        <AppText>{t('help.intro')}</AppText>
        {HELP_CONTACTS.map(({ id, name, phone, url }) => (
          <Card list key={id} title={name}>
            <Caption>{t(`help.contact.${id}`)}</Caption>
            {phone !== undefined && (
              <MenuRow
                role="link"
                icon="call-outline"
                label={phone}
                onPress={open(`tel:${phone}`)}
              />
            )}
            {url !== undefined && (
              <MenuRow
                role="link"
                icon="globe-outline"
                label={new URL(url).hostname}
                trailingIcon="open-outline"
                onPress={open(url)}
              />
            )}
          </Card>
        ))}
      </Body>
    </Screen>
  );
}
