import type { ComponentType } from 'react';

// TODO: not implemented yet.
export type MapViewComponent = ComponentType;
