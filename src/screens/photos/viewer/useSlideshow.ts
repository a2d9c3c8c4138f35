import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsForeground } from '~/hooks/useIsForeground';
import { useScreenAwake } from '~/hooks/useScreenAwake';
import { wrapIndex } from '~/lib/photos/pagerGeometry';

const SLIDE_DURATION_MS = 4_000;

export interface Page {
  /** Counts the steps from the first photo shown. Unlike an index, it never wraps around. */
  pageNumber: number;
  photoId: string;
}

export interface Slideshow {
  index: number;
  photoCount: number;
  currentPage: Page;
  /** `currentPage` between its neighbours. The first photo follows the last. */
  pages: Page[];
  isPlaying: boolean;
  stepPage(step: number): void;
  setIsPlaying(isPlaying: boolean): void;
  /** Suspends the timer while the user drags or zooms. */
  setIsInteracting(isInteracting: boolean): void;
}

/** Shows `initialPhotoId`, or else plays from the first photo. `photoIds` must not be empty. */
export function useSlideshow(photoIds: string[], initialPhotoId: string | undefined): Slideshow {
  const findIndex = (photoId?: string): number => photoIds.findIndex((id) => id === photoId);
  const [selection, setSelection] = useState(() => ({
    pageNumber: 0,
    photoId: initialPhotoId,
    index: Math.max(findIndex(initialPhotoId), 0),
  }));
  const [isPlaying, setIsPlaying] = useState(initialPhotoId === undefined);
  const [isInteracting, setIsInteracting] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  // The ID keeps the photo on screen when a job adds another; the index applies after a deletion.
  const foundIndex = findIndex(selection.photoId);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, photoIds.length - 1);

  function getPage(step: number): Page {
    const photoId = photoIds[wrapIndex(index + step, photoIds.length)];
    if (!photoId) throw new RangeError('photoIds must not be empty');
    return { pageNumber: selection.pageNumber + step, photoId };
  }

  function stepPage(step: number): void {
    const page = getPage(step);
    setSelection({ ...page, index: findIndex(page.photoId) });
  }

  const isRunning = isPlaying && photoIds.length > 1 && isFocused && isForeground;
  const advancePage = useEffectEvent(() => stepPage(1));
  useScreenAwake(isRunning);
  useEffect(() => {
    if (!isRunning || isInteracting) return;
    const timer = setTimeout(() => advancePage(), SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isRunning, isInteracting, selection.pageNumber]);

  const currentPage = getPage(0);
  return {
    index,
    photoCount: photoIds.length,
    currentPage,
    pages: photoIds.length > 1 ? [getPage(-1), currentPage, getPage(1)] : [currentPage],
    isPlaying,
    stepPage,
    setIsPlaying,
    setIsInteracting,
  };
}
