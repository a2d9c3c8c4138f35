import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '~/components/ui/QueryView';
import { listPhotoIds } from '~/db/photos';
import { useQuery } from '~/hooks/useQuery';
import type { RootScreenProps } from '~/navigation/types';
import { MediaHeader, MediaScreen } from '../MediaScreen';
import { PhotoViewer } from './PhotoViewer';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { scope, order, photoId } = route.params;
  const query = useQuery(listPhotoIds, scope, order);
  const isEmpty = query.data?.length === 0;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  if (!query.data || isEmpty) {
    return (
      <MediaScreen>
        <MediaHeader title={t('tabs.photos')} />
        <QueryView query={query} />
      </MediaScreen>
    );
  }
  return (
    <MediaScreen>
      <PhotoViewer
        photoIds={query.data}
        initialPhotoId={photoId}
        isFindFormOpen={scope.findId !== null}
      />
    </MediaScreen>
  );
}
