import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '~/components/ui/IconButton';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '~/components/ui/Text';
import { useFeedback } from '~/hooks/useFeedback';
import { useRecordStorage } from '~/hooks/useRecordStorage';
import { deletePhoto } from '~/operations/photos';
import { MediaFooter, MediaHeader } from '../MediaScreen';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { type Slideshow, useSlideshow } from './useSlideshow';

const BUTTON_PROPS = { variant: 'plain', color: 'onFill', size: 26 } as const;

function PlaybackControls({ slideshow }: { slideshow: Slideshow }): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, setIsPlaying, stepPage } = slideshow;
  const playbackAction = isPlaying ? 'pause' : 'play';
  return (
    <View className="flex-row justify-center gap-10 pb-2">
      <IconButton
        {...BUTTON_PROPS}
        icon="chevron-back"
        label={t('photos.previous')}
        onPress={() => stepPage(-1)}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon={playbackAction}
        label={t(`photos.${playbackAction}`)}
        onPress={() => setIsPlaying(!isPlaying)}
      />
      <IconButton
        {...BUTTON_PROPS}
        icon="chevron-forward"
        label={t('photos.next')}
        onPress={() => stepPage(1)}
      />
    </View>
  );
}

interface PhotoViewerProps {
  photoIds: string[];
  initialPhotoId: string | undefined;
  /** Whether the viewer covers the form of the find that the photos belong to. */
  isFindFormOpen: boolean;
}

export function PhotoViewer({
  photoIds,
  initialPhotoId,
  isFindFormOpen,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const storage = useRecordStorage();
  const { confirmAction, runWithRetry } = useFeedback();
  const slideshow = useSlideshow(photoIds, initialPhotoId);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const { photoId } = slideshow.currentPage;

  async function confirmDeletion(): Promise<void> {
    slideshow.setIsPlaying(false);
    const isConfirmed = await confirmAction({
      title: t('photos.deleteTitle'),
      message: t('common.irreversible'),
      confirmLabel: t('photos.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runWithRetry(() => deletePhoto(storage, photoId));
  }

  const deleteButton = (
    <IconButton
      {...BUTTON_PROPS}
      size={23}
      icon="trash-outline"
      label={t('photos.delete')}
      onPress={confirmDeletion}
    />
  );
  const counter = t('photos.counter', { number: slideshow.index + 1, total: photoIds.length });
  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <PhotoPager slideshow={slideshow} onTap={() => setAreControlsVisible(!areControlsVisible)} />
      {areControlsVisible && <MediaHeader title={counter} action={deleteButton} />}
      <MediaFooter>
        <PhotoCaption photoId={photoId} isFindFormOpen={isFindFormOpen} />
        {areControlsVisible && photoIds.length > 1 && <PlaybackControls slideshow={slideshow} />}
      </MediaFooter>
    </MaxFontScaleContext>
  );
}
