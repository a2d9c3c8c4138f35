import type { ReactElement } from 'react';
import type { ExcursionTabProps } from '~/navigation/types';
import { FindMap } from './FindMap';

export function MapTab({ excursion }: ExcursionTabProps): ReactElement {
  return <FindMap excursionId={excursion.id} />;
}
