import type { Database, SqlReader } from '~/db/connection';
import { listSeriesSummaries, type SeriesSummary } from '~/db/series';
import { getSite } from '~/db/sites';
import { deleteEntity, upsertEntities } from '~/db/table';
import { SITES } from '~/db/tables';
import { listTemplates } from '~/db/templates';
import { listVisitAttributes } from '~/db/visitValues';
import { listSpeciesHistories, listVisits, type Visit } from '~/db/visits';
import { type Attribute, BASIC_TEMPLATE_ID, type Site } from '~/lib/entities';
import { isActiveExcursion } from '~/lib/finds/findDraft';
import { createId } from '~/lib/ids';
import { filterComparableAttributes } from '~/lib/monitoring/comparableAttributes';
import type { SpeciesHistory } from '~/lib/monitoring/speciesHistory';
import type { Settings } from '~/lib/settings';
import { getToday } from '~/lib/time/localTime';
import { createExcursion } from './excursions';

type SiteFields = Pick<Site, 'name' | 'notes' | 'lat' | 'lon' | 'accuracyM'>;

export interface SiteReport {
  site: Site;
  series: SeriesSummary[];
  /** Newest first. */
  visits: Visit[];
  /** The visits with finds, oldest first. A visit that only measures says nothing about species. */
  surveys: Visit[];
  /** Their visit indexes refer to `surveys`. */
  histories: SpeciesHistory[];
  comparableAttributes: Attribute[];
}

export async function loadSiteReport(
  reader: SqlReader,
  siteId: string,
): Promise<SiteReport | null> {
  const site = await getSite(reader, siteId);
  if (!site) return null;
  const series = await listSeriesSummaries(reader, { excursionId: null, siteId });
  const visits = await listVisits(reader, siteId);
  const surveys = visits.filter(({ findCount }) => findCount > 0).reverse();
  const surveyIds = surveys.map(({ id }) => id);
  const histories = await listSpeciesHistories(reader, surveyIds);
  const comparableAttributes = filterComparableAttributes(
    await listVisitAttributes(reader, siteId),
  );
  return { site, series, visits, surveys, histories, comparableAttributes };
}

/** Updates `savedSite`, or creates a site if that is null. Returns the site's ID. */
export async function saveSite(
  database: Database,
  { name, notes, lat, lon, accuracyM }: SiteFields,
  savedSite: Site | null,
): Promise<string> {
  const nowMs = Date.now();
  const site: Site = {
    id: savedSite?.id ?? createId(),
    name: name.trim(),
    notes: notes.trim(),
    lat,
    lon,
    accuracyM,
    createdAt: savedSite?.createdAt ?? nowMs,
    updatedAt: nowMs,
  };
  await database.write((transaction) => upsertEntities(transaction, SITES, [site]));
  return site.id;
}

/** Deletes the site with its series and their values. Its excursions stay, without a site. */
export function deleteSite(database: Database, id: string): Promise<void> {
  return database.write((transaction) => deleteEntity(transaction, SITES, id));
}

/**
 * Returns the ID of the site's active visit. If there is none, it creates one with the template
 * and observers of the last visit. `defaults` replace a missing last visit or a deleted template.
 */
export async function startVisit(
  database: Database,
  site: Site,
  defaults: Pick<Settings, 'defaultTemplateId' | 'defaultObservers'>,
): Promise<string> {
  const visits = await listVisits(database, site.id);
  const activeVisit = visits.find(isActiveExcursion);
  if (activeVisit) return activeVisit.id;

  const date = getToday();
  const lastVisit = visits.find((visit) => visit.date <= date);
  const templates = await listTemplates(database);
  const templateId = [lastVisit?.templateId, defaults.defaultTemplateId].find((candidateId) =>
    templates.some(({ id }) => id === candidateId),
  );
  return createExcursion(database, {
    name: site.name,
    date,
    observers: lastVisit?.observers ?? defaults.defaultObservers,
    templateId: templateId ?? BASIC_TEMPLATE_ID,
    siteId: site.id,
    notes: '',
  });
}
