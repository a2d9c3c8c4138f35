import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/ui/EmptyState';
import { LoadingState } from '~/components/ui/QueryView';
import type { RootScreenProps } from '~/navigation/types';
import { MediaHeader, MediaScreen } from '../MediaScreen';
import { CameraSession } from './CameraSession';
import { useCameraPermission } from './useCameraPermission';

export function CameraScreen({ route }: RootScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const { isGranted, openSettings } = useCameraPermission();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  if (isGranted && errorMessage === null) {
    return (
      <MediaScreen>
        <CameraSession scope={route.params} onError={setErrorMessage} />
      </MediaScreen>
    );
  }
  const restartCamera = (): void => setErrorMessage(null);
  return (
    <MediaScreen>
      <MediaHeader title={t('camera.title')} />
      {isGranted === null && <LoadingState />}
      {isGranted === false && (
        <EmptyState
          icon="camera-outline"
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
          action={{
            label: t('common.openSettings'),
            icon: 'settings-outline',
            onPress: openSettings,
          }}
        />
      )}
      {errorMessage !== null && (
        <EmptyState
          icon="camera-outline"
          tone="error"
          title={t('camera.failedTitle')}
          message={t('camera.failedMessage')}
          detail={errorMessage}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: restartCamera }}
        />
      )}
    </MediaScreen>
  );
}
