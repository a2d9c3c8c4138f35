import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ExpectedSpecies } from '~/components/sites/ExpectedSpecies';
import { QueryView } from '~/components/ui/QueryView';
import { TAB_LIST_PROPS } from '~/components/ui/listProps';
import { listAttributesById } from '~/db/attributes';
import type { SqlReader } from '~/db/connection';
import { type FindSummary, listFindSummaries } from '~/db/finds';
import { useQuery } from '~/hooks/useQuery';
import { useRowLimit } from '~/hooks/useRowLimit';
import type { Attribute, Excursion } from '~/lib/entities';
import { FindRow } from './FindRow';
import { NoFinds } from './NoFinds';

interface FindListData {
  finds: FindSummary[];
  /** The attributes for which `finds` have values. */
  attributes: Attribute[];
}

async function loadFindList(
  reader: SqlReader,
  excursionId: string,
  filterText: string,
  limit: number,
): Promise<FindListData> {
  const finds = await listFindSummaries(reader, excursionId, filterText, limit);
  const attributeIds = new Set(finds.flatMap((find) => Object.keys(find.values)));
  return { finds, attributes: await listAttributesById(reader, [...attributeIds]) };
}

interface FindListProps {
  excursion: Excursion;
  filterText: string;
}

export function FindList({ excursion, filterText }: FindListProps): ReactElement {
  const { rowLimit, raiseRowLimit } = useRowLimit();
  const query = useQuery(loadFindList, excursion.id, filterText, rowLimit);
  const emptyState = <NoFinds excursion={excursion} isFiltered={filterText !== ''} />;
  return (
    <QueryView query={query}>
      {({ finds, attributes }) =>
        finds.length === 0 && excursion.siteId === null ? (
          emptyState
        ) : (
          <FlashList
            {...TAB_LIST_PROPS}
            data={finds}
            keyExtractor={(find) => find.id}
            onEndReached={() => raiseRowLimit(finds.length)}
            ListHeaderComponent={<ExpectedSpecies excursion={excursion} filterText={filterText} />}
            ListEmptyComponent={emptyState}
            renderItem={({ item: find }) => <FindRow find={find} attributes={attributes} />}
          />
        )
      }
    </QueryView>
  );
}
