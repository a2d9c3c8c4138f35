import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/ui/IconButton';
import { QueryScreen } from '~/components/ui/QueryScreen';
import { Screen } from '~/components/ui/Screen';
import { useQuery } from '~/hooks/useQuery';
import { countFoundSpecies } from '~/lib/monitoring/speciesHistory';
import { joinDetails } from '~/lib/text';
import type { RootScreenProps } from '~/navigation/types';
import { loadSiteReport } from '~/operations/sites';
import { SiteOverview } from './SiteOverview';
import { SpeciesTable } from './SpeciesTable';
import { StartVisitButton } from './StartVisitButton';

export function SiteScreen({ navigation, route }: RootScreenProps<'Site'>): ReactElement {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const query = useQuery(loadSiteReport, siteId);
  if (!query.data) return <QueryScreen title={t('sites.site')} query={query} />;

  const { site, visits, histories } = query.data;
  const subtitle = joinDetails([
    t('visits.count', { count: visits.length }),
    t('counts.species', { count: countFoundSpecies(histories) }),
  ]);
  const actions = (
    <>
      <IconButton
        icon="share-outline"
        label={t('common.export')}
        onPress={() => navigation.navigate('Export', { excursionIds: [], siteId })}
      />
      <IconButton
        icon="create-outline"
        label={t('sites.edit')}
        onPress={() => navigation.navigate('SiteForm', { siteId })}
      />
    </>
  );
  return (
    <Screen
      title={site.name}
      subtitle={subtitle}
      actions={actions}
      footer={<StartVisitButton site={site} isFirstVisit={visits.length === 0} />}
    >
      <SpeciesTable header={<SiteOverview report={query.data} />} report={query.data} />
    </Screen>
  );
}
