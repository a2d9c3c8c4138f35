import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Option, OptionSheet } from '~/components/ui/OptionSheet';
import { SelectField } from '~/components/ui/SelectField';
import type { SqlReader } from '~/db/connection';
import { getFind } from '~/db/finds';
import { type LinkableFind, listLinkableFinds } from '~/db/series';
import { useFeedback } from '~/hooks/useFeedback';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import { useDatabase } from '~/hooks/useRecordStorage';
import type { Find } from '~/lib/entities';
import { getObservedTime } from '~/lib/finds/findDraft';
import { getVernacularName } from '~/lib/taxa/identification';
import { joinDetails } from '~/lib/text';
import { formatDateTime, formatTime } from '~/lib/time/formatTime';

interface LinkedFindFieldProps {
  /** The excursion whose finds are offered. Defaults to that of the linked find. */
  excursionId: string | undefined;
  findId: string | null;
  onChange: (findId: string | null) => void;
}

async function loadLinkedFind(reader: SqlReader, findId: string | null): Promise<Find | null> {
  return findId === null ? null : getFind(reader, findId);
}

/** Picks a find. An excursion can have thousands, so they load only when the picker opens. */
export function LinkedFindField({
  excursionId,
  findId,
  onChange,
}: LinkedFindFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const database = useDatabase();
  const { runWithRetry } = useFeedback();
  const linkedFind = useQuery(loadLinkedFind, findId).data;
  const [options, setOptions] = useState<Option<string | null>[] | null>(null);
  const sourceExcursionId = excursionId ?? linkedFind?.excursionId;
  if (!sourceExcursionId) return null;

  function toOption(find: LinkableFind): Option<string> {
    const details = [getVernacularName(find, language), formatTime(getObservedTime(find))];
    return { value: find.id, label: find.scientificName, description: joinDetails(details) };
  }

  const openPicker = async (): Promise<void> => {
    const finds = await listLinkableFinds(database, sourceExcursionId);
    setOptions([{ value: null, label: t('series.noFind') }, ...finds.map(toOption)]);
  };

  return (
    <>
      <SelectField
        label={t('series.find')}
        valueText={linkedFind?.scientificName ?? t('series.noFind')}
        hint={linkedFind ? formatDateTime(getObservedTime(linkedFind), language) : undefined}
        onPress={() => runWithRetry(openPicker)}
      />
      {options && (
        <OptionSheet
          title={t('series.find')}
          options={options}
          selectedValue={findId}
          onSelect={onChange}
          onClose={() => setOptions(null)}
        />
      )}
    </>
  );
}
