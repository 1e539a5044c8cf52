import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { TextField } from '@/components/ui/TextField';
import { addSite, changeSite, type Edit } from '@/domain/edits';
import { rebateField, siteNameField } from '@/domain/fields';
import { findSite, siteName, type Site } from '@/domain/sites';
import { useCommit } from '@/hooks/useCommit';
import { useWording } from '@/hooks/useWording';
import { inputProps } from '@/utils/inputProps';
import { FormDialog } from './FormDialog';

const resolver = zodResolver(z.object({ name: siteNameField, rebatePct: rebateField }));

interface Props {
  /** Null adds a site. */
  site: Site | null;
  sites: readonly Site[];
  onClose: () => void;
}

export function SiteDialog({ site, sites, onClose }: Props): ReactElement {
  const { t, language } = useWording();
  const commit = useCommit();
  const shownName = site ? siteName(site, language) : '';
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver,
    defaultValues: { name: shownName, rebatePct: String(site?.rebatePct ?? 0) },
  });
  const nameInput = useController({ control, name: 'name' });
  const rebateInput = useController({ control, name: 'rebatePct' });

  async function finish(edit: Edit): Promise<void> {
    if (await commit(edit)) onClose();
  }

  const save = handleSubmit(({ name, rebatePct }) => {
    const namesake = findSite(sites, name);
    const isFree = !namesake || (site ? namesake.id === site.id : namesake.removed);
    if (!isFree)
      return setError('name', { message: namesake.removed ? 'siteNameRemoved' : 'siteNameTaken' });
    if (!site) return finish(addSite(name, rebatePct));
    return finish(changeSite(site.id, { name: name === shownName ? site.name : name, rebatePct }));
  });

  return (
    <FormDialog
      title={t(site ? 'sites.edit' : 'sites.add')}
      onShow={site ? undefined : () => setFocus('name')}
      onSave={save}
      onClose={onClose}
    >
      <TextField label={t('sites.name')} {...inputProps(nameInput)} />
      <TextField inputMode="decimal" label={t('sites.rebate')} {...inputProps(rebateInput)} />
      {site && (
        <>
          <Button
            kind="destructive"
            label={t('sites.remove')}
            onPress={() => finish(changeSite(site.id, { removed: true }))}
          />
          <Caption>{t('sites.removeHint')}</Caption>
        </>
      )}
    </FormDialog>
  );
}
