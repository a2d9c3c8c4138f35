import type { FindPrefill } from '~/lib/finds/findDraft';
import { ExcursionFormScreen } from '~/screens/excursions/ExcursionFormScreen';
import { FindFormScreen } from '~/screens/find/FindFormScreen';
import { SpeciesSearchScreen } from '~/screens/search/SpeciesSearchScreen';
import { ExcursionTabs } from '../ExcursionTabs';
import { HomeTabs } from '../HomeTabs';
import { FORM_OPTIONS, Stack } from '../stack';

export type RecordingRoutes = {
  Home: undefined;
  Excursion: { excursionId: string };
  /** `siteId` makes a new excursion a visit to that site. */
  ExcursionForm: { excursionId?: string; siteId?: string };
  /** Without `findId`, the form records a new find. */
  FindForm: { excursionId: string; findId?: string } & FindPrefill;
  SpeciesSearch: { initialQuery: string };
};

export const recordingRoutes = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    <Stack.Screen name="Excursion" component={ExcursionTabs} />
    <Stack.Screen name="ExcursionForm" component={ExcursionFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="FindForm" component={FindFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="SpeciesSearch" component={SpeciesSearchScreen} options={FORM_OPTIONS} />
  </>
);
