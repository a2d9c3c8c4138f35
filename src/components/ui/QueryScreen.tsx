import type { ReactElement } from 'react';
import type { Query } from '~/hooks/useQuery';
import type { HeaderProps } from './Header';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps extends HeaderProps {
  query: Query<unknown>;
}

/** What a pushed screen shows while `query` is loading or has failed. */
export function QueryScreen({ query, ...headerProps }: QueryScreenProps): ReactElement {
  return (
    <Screen {...headerProps}>
      <QueryView query={query} />
    </Screen>
  );
}
