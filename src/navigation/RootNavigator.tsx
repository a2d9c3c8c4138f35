import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native';
import { type ReactElement, useMemo, useRef } from 'react';
import { DialogHost } from '~/components/DialogHost';
import { ToastHost } from '~/components/ToastHost';
import { useDoubleTapGuard } from '~/components/ui/DoubleTapGuard';
import { OverlayHost } from '~/components/ui/Overlay';
import { useTheme } from '~/components/ui/theme';
import { ImportJobToast } from '~/screens/databases/ImportJobToast';
import { RecordingSessionProvider } from '~/screens/startup/RecordingSessionProvider';
import { useStores } from '~/stores/context';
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

function useStateChangeHandler(): (state: NavigationState | undefined) => void {
  const stores = useStores();
  const blockSecondTap = useDoubleTapGuard();
  const stackIndexRef = useRef(0);
  return (state) => {
    blockSecondTap();
    const stackIndex = state?.index ?? 0;
    const { toast, dismissToast } = stores.toast.getState();
    // An Undo of the previous screen would cover the header of the pushed one.
    if (stackIndex > stackIndexRef.current && toast && !toast.isError) dismissToast();
    stackIndexRef.current = stackIndex;
  };
}

export function RootNavigator(): ReactElement {
  const handleStateChange = useStateChangeHandler();
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onStateChange={handleStateChange}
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
