import { createStore, type StoreApi } from 'zustand';
import type { Services } from '~/services/services';

// TODO: not implemented yet.
export type PhotoJobState = object;

export function createPhotoJobStore(_services: Services): StoreApi<PhotoJobState> {
  return createStore<PhotoJobState>(() => ({}));
}
