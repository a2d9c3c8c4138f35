/** Square tiles that take the width of their parent. */
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useLanguage } from '~/hooks/useLanguage';
import type { Photo } from '~/lib/entities';
import { formatPhotoTime } from '~/lib/photos/formatPhotoTime';
import { useServices } from '~/services/context';
import type { PhotoJob } from '~/stores/photoJobStore';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { PhotoImage } from './PhotoImage';

const TILE_CLASSES = 'aspect-square w-full items-center justify-center rounded-[10px]';

export function PhotoTile({ photo, onPress }: { photo: Photo; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const time = formatPhotoTime(photo, useLanguage());
  return (
    <Pressable
      role="button"
      testID="photo"
      aria-label={t('photos.tileLabel', { time })}
      onPress={onPress}
      className={`${TILE_CLASSES} overflow-hidden bg-inset active:opacity-70`}
    >
      <PhotoImage photo={photo} />
    </Pressable>
  );
}

export function PhotoJobTile({ job }: { job: PhotoJob }): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const hasFailed = job.error !== null;
  return (
    <View
      accessible
      role="img"
      aria-label={t(hasFailed ? 'photos.notSaved' : 'photos.saving')}
      className={`${TILE_CLASSES} overflow-hidden bg-inset`}
    >
      <Image
        source={{ uri: job.captureUri ?? files.getStorageUri(job.photo.fileUri) }}
        cachePolicy="none"
        enforceEarlyResizing
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute inset-0 bg-scrim" />
      {hasFailed ? (
        <View className="h-9 w-9 items-center justify-center rounded-full bg-destructive">
          <Icon name="alert" color="onFill" />
        </View>
      ) : (
        <Spinner color="onFill" />
      )}
    </View>
  );
}

export function CameraTile({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('photos.take')}
      onPress={onPress}
      className={`${TILE_CLASSES} border-[1.5px] border-dashed border-outline bg-surface active:bg-inset`}
    >
      <Icon name="camera-outline" size={28} color="accent" />
    </Pressable>
  );
}
