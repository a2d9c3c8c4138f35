import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '~/lib/entities';
import { useServices } from '~/services/context';
import { Icon } from '../ui/Icon';
import { BAR_MAX_FONT_SCALE, Text } from '../ui/Text';

interface PhotoImageProps {
  photo: Photo;
  /** Shows the whole photo and decodes every pixel, so that it stays sharp when zoomed. */
  isFullSize?: boolean;
}

/** Fills its parent with the photo, or with a placeholder if the file cannot be read. */
export function PhotoImage({ photo, isFullSize = false }: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  // Holds an ID because a list recycles this component for other photos.
  const [missingPhotoId, setMissingPhotoId] = useState<string | null>(null);

  if (missingPhotoId === photo.id) {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-1">
        <Icon name="image-outline" size={isFullSize ? 64 : 26} />
        <Text
          variant={isFullSize ? 'body' : 'small'}
          color="secondary"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="text-center"
        >
          {t('photos.missing')}
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={{ uri: files.getStorageUri(photo.fileUri) }}
      recyclingKey={photo.id}
      contentFit={isFullSize ? 'contain' : 'cover'}
      allowDownscaling={!isFullSize}
      // iOS would otherwise decode and cache 12 MB of pixels for each thumbnail.
      enforceEarlyResizing={!isFullSize}
      // The default disk cache would keep a copy of a photo after its deletion.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      onError={() => setMissingPhotoId(photo.id)}
    />
  );
}
