import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '~/components/ui/EmptyState';
import { TitleHeader } from '~/components/ui/Header';
import { IconButton } from '~/components/ui/IconButton';
import { QueryView } from '~/components/ui/QueryView';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { TAB_LIST_PROPS } from '~/components/ui/listProps';
import { listSiteSummaries, type SiteSummary } from '~/db/sites';
import { useQuery } from '~/hooks/useQuery';
import { useSiteCreation } from '~/hooks/useSiteCreation';
import { sortByDistance } from '~/lib/monitoring/siteDistance';
import { LocationAccessNotice } from './LocationAccessNotice';
import { SiteRow } from './SiteRow';
import { useUserFix } from './useUserFix';

function SiteList({ sites }: { sites: SiteSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { fix, status } = useUserFix();
  const sortedSites = useMemo(() => sortByDistance(sites, fix), [sites, fix]);
  return (
    <FlashList
      {...TAB_LIST_PROPS}
      data={sortedSites}
      keyExtractor={({ site }) => site.id}
      ListHeaderComponent={
        <>
          <LocationAccessNotice />
          <SectionCaption title={t(`sites.order.${status}`)} />
        </>
      }
      renderItem={({ item }) => <SiteRow {...item} />}
    />
  );
}

export function SitesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(listSiteSummaries);
  const openSiteForm = useSiteCreation((siteId) => navigation.navigate('Site', { siteId }));
  const createAction = { icon: 'add', label: t('sites.new'), onPress: openSiteForm } as const;
  return (
    <View className="flex-1">
      <TitleHeader
        title={t('tabs.sites')}
        actions={Boolean(query.data?.length) && <IconButton {...createAction} />}
      />
      <QueryView query={query}>
        {(sites) =>
          sites.length > 0 ? (
            <SiteList sites={sites} />
          ) : (
            <EmptyState
              icon="flag-outline"
              title={t('sites.emptyTitle')}
              message={t('sites.emptyMessage')}
              action={createAction}
            />
          )
        }
      </QueryView>
    </View>
  );
}
