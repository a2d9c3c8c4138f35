import { type ReactElement, type ReactNode, useState } from 'react';
import { LoadingState } from '~/components/ui/QueryView';
import { ActiveExcursionContext } from '~/hooks/useActiveExcursion';
import { useRecordingSession } from '~/hooks/useRecordingSession';
import { isJsonEqual } from '~/lib/json';

export function RecordingSessionProvider({ children }: { children: ReactNode }): ReactElement {
  const query = useRecordingSession();
  const loadedExcursion = query.data ?? null;
  // Each write reloads the excursion, and a new object would render the covered home tabs again.
  const [excursion, setExcursion] = useState(loadedExcursion);
  if (!isJsonEqual(excursion, loadedExcursion)) setExcursion(loadedExcursion);

  if (query.status === 'loading') return <LoadingState />;
  return <ActiveExcursionContext value={excursion}>{children}</ActiveExcursionContext>;
}
