import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { PortalHost } from '@rn-primitives/portal';
import { type ReactElement, useMemo } from 'react';
import { DialogHost } from '~/components/DialogHost';
import { ToastHost } from '~/components/ToastHost';
import { useTheme } from '~/components/ui/theme';
import { ImportJobToast } from '~/screens/databases/ImportJobToast';
import { RecordingSessionProvider } from '~/screens/startup/RecordingSessionProvider';
import { backupRoutes } from './routes/backupRoutes';
import { databaseRoutes } from './routes/databaseRoutes';
import { exportRoutes } from './routes/exportRoutes';
import { mapRoutes } from './routes/mapRoutes';
import { monitoringRoutes } from './routes/monitoringRoutes';
import { photoRoutes } from './routes/photoRoutes';
import { recordingRoutes } from './routes/recordingRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { templateRoutes } from './routes/templateRoutes';
import { Stack } from './stack';

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
}

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <RecordingSessionProvider>
        <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
          {recordingRoutes}
          {mapRoutes}
          {photoRoutes}
          {monitoringRoutes}
          {templateRoutes}
          {databaseRoutes}
          {exportRoutes}
          {backupRoutes}
          {settingsRoutes}
        </Stack.Navigator>
      </RecordingSessionProvider>
      <ImportJobToast />
      <DialogHost />
      <PortalHost />
      <ToastHost />
    </NavigationContainer>
  );
}
