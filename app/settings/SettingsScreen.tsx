import { useState, type ReactElement } from 'react';
import { BudgetRow } from '@/components/settings/BudgetRow';
import { Notices } from '@/components/settings/Notices';
import { PresetsDialog } from '@/components/settings/PresetsDialog';
import { BackHeader } from '@/components/ui/BackHeader';
import { Body } from '@/components/ui/Body';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Divider } from '@/components/ui/Divider';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { changeSettings } from '@/domain/edits';
import { LANGUAGES } from '@/domain/vocabulary';
import { useCommit } from '@/hooks/useCommit';
import { useIsPaid } from '@/hooks/useIsPaid';
import { useLedger } from '@/hooks/useScreenState';
import { useWording } from '@/hooks/useWording';
import { WORDINGS } from '@/locales/wording';
import { grouped, yen } from '@/utils/format';
import type { ScreenProps } from '../routes';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: WORDINGS[value].t('settings.languageName'),
}));

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useWording();
  const { monthlyBudgetYen, presets, language } = useLedger().settings;
  const isPaid = useIsPaid();
  const commit = useCommit();
  const [editsPresets, setEditsPresets] = useState(false);
  return (
    <Screen>
      <BackHeader title={t('settings.title')} />
      <Body>
        <Card list>
          <BudgetRow
            label={t('settings.budget')}
            detail={monthlyBudgetYen === null ? t('settings.noBudget') : yen(monthlyBudgetYen)}
            budgetYen={monthlyBudgetYen}
          />
          <Divider />
          <MenuRow
            icon="cash-outline"
            label={t('settings.presets')}
            detail={presets.map(grouped).join(' / ')}
            onPress={() => setEditsPresets(true)}
          />
          <Divider />
          <MenuRow
            icon="storefront-outline"
            label={t('sites.title')}
            onPress={() => navigation.navigate('Sites')}
          />
        </Card>
        <Card list>
          <MenuRow
            icon="document-text-outline"
            label={t('backup.title')}
            onPress={() => navigation.navigate('Backup')}
          />
          <Divider />
          <MenuRow
            icon="ribbon-outline"
            label={t('plan.title')}
            detail={t(isPaid ? 'plan.standard' : 'plan.free')}
            onPress={() => navigation.navigate('Plan')}
          />
          <Divider />
          <MenuRow
            icon="help-buoy-outline"
            label={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
        </Card>
        <Card title={t('settings.language')}>
          <ChipGroup
            layout="fill"
            label={t('settings.language')}
            options={[{ value: null, label: t('settings.deviceLanguage') }, ...LANGUAGE_OPTIONS]}
            value={language}
            onChange={(chosen) => commit(changeSettings({ language: chosen }))}
          />
        </Card>
        <Notices title={t('settings.about')} />
      </Body>
      {editsPresets && <PresetsDialog presets={presets} onClose={() => setEditsPresets(false)} />}
    </Screen>
  );
}
