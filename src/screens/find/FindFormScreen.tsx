import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '~/components/ui/QueryScreen';
import { useQuery } from '~/hooks/useQuery';
import type { FindPrefill } from '~/lib/finds/findDraft';
import { createId } from '~/lib/ids';
import type { RootScreenProps } from '~/navigation/types';
import { loadFindForm } from '~/operations/findForm';
import { FindForm } from './FindForm';

interface OpenFind {
  findId: string;
  prefill: FindPrefill;
  isFirstFind: boolean;
}

/** Shows one find after another, so that "Save and next" and stepping never grow the stack. */
export function FindFormScreen({ route }: RootScreenProps<'FindForm'>): ReactElement {
  const { t } = useTranslation();
  const { excursionId, findId, ...prefill } = route.params;
  const [openFind, setOpenFind] = useState<OpenFind>(() => ({
    findId: findId ?? createId(),
    prefill,
    isFirstFind: true,
  }));
  const query = useQuery(loadFindForm, excursionId, openFind.findId, openFind.prefill);

  if (!query.data) {
    const title = t(findId ? 'find.editTitle' : 'find.newTitle');
    return <QueryScreen title={title} dismissal="close" query={query} />;
  }
  return (
    <FindForm
      key={query.data.initialDraft.findId}
      data={query.data}
      isFirstFind={openFind.isFirstFind}
      onOpenFind={(nextFindId) =>
        setOpenFind({ findId: nextFindId, prefill: {}, isFirstFind: false })
      }
    />
  );
}
