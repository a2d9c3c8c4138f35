import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { DialogHost } from '~/components/DialogHost';
import { ToastHost } from '~/components/ToastHost';
import { useDoubleTapGuard } from '~/components/ui/DoubleTapGuard';
import { OverlayHost } from '~/components/ui/Overlay';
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
import { DEFAULT_OPTIONS, Stack } from './stack';

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
}

export function RootNavigator(): ReactElement {
  const blockSecondTap = useDoubleTapGuard();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onStateChange={blockSecondTap}
    >
      <OverlayHost>
        <RecordingSessionProvider>
          <Stack.Navigator initialRouteName="Home" screenOptions={DEFAULT_OPTIONS}>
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
        <DialogHost />
      </OverlayHost>
      <ImportJobToast />
      <ToastHost />
    </NavigationContainer>
  );
}
