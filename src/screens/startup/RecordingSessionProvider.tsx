import type { ReactElement, ReactNode } from 'react';
import { LoadingState } from '~/components/ui/QueryView';
import { ActiveExcursionContext } from '~/hooks/useActiveExcursion';
import { useRecordingSession } from '~/hooks/useRecordingSession';

export function RecordingSessionProvider({ children }: { children: ReactNode }): ReactElement {
  const query = useRecordingSession();
  if (query.status === 'loading') return <LoadingState />;
  return <ActiveExcursionContext value={query.data ?? null}>{children}</ActiveExcursionContext>;
}
