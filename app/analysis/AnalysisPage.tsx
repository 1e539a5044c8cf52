import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PaidReportId } from '@/components/analysis/PaidReport';
import { Body } from '@/components/ui/Body';
import { BetTypesPage, OverviewPage, PaidPage, VenuesPage, type PageProps } from './pages';

const FREE_PAGES = { overview: OverviewPage, venues: VenuesPage, betTypes: BetTypesPage };

const PAID_PAGES = {
  conditions: ['trackLength', 'session', 'grade', 'raceClass', 'fieldSize', 'meetDay', 'site'],
  habits: ['streak', 'combinationCount', 'stakeSize', 'anchorPosition'],
  matrix: ['matrix'],
  rebates: ['rebates'],
} satisfies Record<string, PaidReportId[]>;

const PAGES = { ...FREE_PAGES, ...PAID_PAGES };

type PageId = keyof typeof PAGES;

export const PAGE_IDS = Object.keys(PAGES) as PageId[];

interface Props extends PageProps {
  id: PageId;
  isShown: boolean;
}

function PageContent({ id, ...props }: Props): ReactElement {
  const Page = PAGES[id];
  return (
    <Body>
      {Array.isArray(Page) ? <PaidPage reports={Page} {...props} /> : <Page {...props} />}
    </Body>
  );
}

/** A page that is out of sight stays as it is, and catches up when it is shown again. */
const HeldContent = memo(PageContent, (_, next) => !next.isShown);

export const AnalysisPage = (props: Props): ReactElement => (
  // `inert` keeps a browser's keyboard focus out of the pages that are off to the side.
  <View style={styles.page} {...{ inert: !props.isShown }}>
    <HeldContent {...props} />
  </View>
);

const styles = StyleSheet.create({ page: { flex: 1 } });
