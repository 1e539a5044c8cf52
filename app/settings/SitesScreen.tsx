import { Fragment, useState, type ReactElement } from 'react';
import { SiteDialog } from '@/components/settings/SiteDialog';
import { BackHeader } from '@/components/ui/BackHeader';
import { Body } from '@/components/ui/Body';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Footer } from '@/components/ui/Footer';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { siteName, type Site } from '@/domain/sites';
import { useLedger } from '@/hooks/useScreenState';
import { useWording } from '@/hooks/useWording';

export function SitesScreen(): ReactElement {
  const { t, language } = useWording();
  const { sites } = useLedger();
  const [editing, setEditing] = useState<{ site: Site | null } | null>(null);
  const offered = sites.filter(({ removed }) => !removed);
  return (
    <Screen>
      <BackHeader title={t('sites.title')} />
      <Body>
        <Caption>{t('sites.hint')}</Caption>
        {offered.length > 0 && (
          <Card list>
            {offered.map((site, i) => (
              <Fragment key={site.id}>
                {i > 0 && <Divider />}
                <MenuRow
                  label={siteName(site, language)}
                  detail={t('sites.rebateOf', { percent: site.rebatePct })}
                  onPress={() => setEditing({ site })}
                />
              </Fragment>
            ))}
          </Card>
        )}
      </Body>
      <Footer>
        <Button fill label={t('sites.add')} onPress={() => setEditing({ site: null })} />
      </Footer>
      {editing && <SiteDialog site={editing.site} sites={sites} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
