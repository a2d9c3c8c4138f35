import type { ExportScope } from '~/db/exportScope';
import { ExportScreen } from '~/screens/export/ExportScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export type ExportRoutes = {
  /** With no excursion and no site, the screen asks for excursions. */
  Export: ExportScope;
};

export const exportRoutes = (
  <Stack.Screen name="Export" component={ExportScreen} options={FORM_OPTIONS} />
);
