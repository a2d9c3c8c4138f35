import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesRow } from '~/components/series/SeriesRow';
import { ActionRow } from '~/components/ui/ActionRow';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { Text } from '~/components/ui/Text';
import type { SiteReport } from '~/operations/sites';
import { SiteCard } from './SiteCard';
import { VisitRow } from './VisitRow';

const RECENT_VISIT_COUNT = 3;

/** The position, the series and the latest visits of a site. */
export function SiteOverview({ report }: { report: SiteReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { site, visits } = report;
  return (
    <>
      <SiteCard site={site} />

      <SectionCaption title={t('tabs.series')} />
      {report.series.map((series) => (
        <SeriesRow key={series.id} series={series} />
      ))}
      <ActionRow
        icon="add"
        label={t('series.new')}
        onPress={() => navigation.navigate('SeriesForm', { siteId: site.id })}
      />

      <SectionCaption title={t('visits.title')} />
      {visits.slice(0, RECENT_VISIT_COUNT).map((visit) => (
        <VisitRow key={visit.id} visit={visit} />
      ))}
      {visits.length === 0 && (
        <Text variant="label" color="secondary" className="bg-surface px-4 py-3">
          {t('visits.emptyMessage')}
        </Text>
      )}
      {visits.length > RECENT_VISIT_COUNT && (
        <ActionRow
          icon="list"
          label={t('visits.showAll', { count: visits.length })}
          onPress={() => navigation.navigate('Visits', { siteId: site.id, siteName: site.name })}
        />
      )}
    </>
  );
}
