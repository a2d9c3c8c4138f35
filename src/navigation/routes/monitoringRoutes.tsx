import { MeasurementFormScreen } from '~/screens/series/MeasurementFormScreen';
import { SeriesFormScreen } from '~/screens/series/SeriesFormScreen';
import { SeriesScreen } from '~/screens/series/SeriesScreen';
import { SiteFormScreen } from '~/screens/sites/SiteFormScreen';
import { SiteScreen } from '~/screens/sites/SiteScreen';
import { VisitsScreen } from '~/screens/sites/VisitsScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export type MonitoringRoutes = {
  Site: { siteId: string };
  /** Without `siteId`, the form creates a site and delivers its ID as the screen result. */
  SiteForm: { siteId?: string };
  Visits: { siteId: string; siteName: string };
  /** `excursionId` is the excursion from which the series was opened. */
  Series: { seriesId: string; excursionId?: string };
  /** Without `seriesId`, the form creates a series in `excursionId` or at `siteId`. */
  SeriesForm: { seriesId?: string; excursionId?: string; siteId?: string };
  /** Without `measurementId`, the form adds a value. */
  MeasurementForm: { seriesId: string; measurementId?: string };
};

export const monitoringRoutes = (
  <>
    <Stack.Screen name="Site" component={SiteScreen} />
    <Stack.Screen name="SiteForm" component={SiteFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="Visits" component={VisitsScreen} />
    <Stack.Screen name="Series" component={SeriesScreen} />
    <Stack.Screen name="SeriesForm" component={SeriesFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="MeasurementForm" component={MeasurementFormScreen} options={FORM_OPTIONS} />
  </>
);
