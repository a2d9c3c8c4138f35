import { DatabasesScreen } from '~/screens/databases/DatabasesScreen';
import { ImportPreviewScreen } from '~/screens/databases/ImportPreviewScreen';
import { FORM_OPTIONS, Stack } from '../stack';

export type DatabaseRoutes = {
  Databases: undefined;
  /** Shows the file that the import job store is previewing. */
  ImportPreview: undefined;
};

export const databaseRoutes = (
  <>
    <Stack.Screen name="Databases" component={DatabasesScreen} />
    <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} options={FORM_OPTIONS} />
  </>
);
