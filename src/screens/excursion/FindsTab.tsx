import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LowStorageNotice } from '~/components/LowStorageNotice';
import { AboveKeyboard } from '~/components/ui/AboveKeyboard';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '~/components/ui/Text';
import { isActiveExcursion } from '~/lib/finds/findDraft';
import type { ExcursionTabProps } from '~/navigation/types';
import { FindList } from './FindList';
import { FindsToolbar, type FindsView } from './FindsToolbar';
import { QuickEntry } from './QuickEntry';
import { SpeciesTotalList } from './SpeciesTotalList';

export function FindsTab({ excursion }: ExcursionTabProps): ReactElement {
  const [view, setView] = useState<FindsView>('finds');
  const [filterText, setFilterText] = useState<string | null>(null);

  function showFindsOfSpecies(scientificName: string): void {
    setFilterText(scientificName);
    setView('finds');
  }

  const lists = (
    <>
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
        <FindsToolbar
          excursion={excursion}
          view={view}
          filterText={filterText}
          onViewChange={setView}
          onFilterChange={setFilterText}
        />
        <LowStorageNotice />
      </MaxFontScaleContext>
      {view === 'finds' ? (
        <FindList excursion={excursion} filterText={filterText ?? ''} />
      ) : (
        <SpeciesTotalList
          excursion={excursion}
          filterText={filterText ?? ''}
          onSelect={showFindsOfSpecies}
        />
      )}
    </>
  );
  return (
    <AboveKeyboard>
      {isActiveExcursion(excursion) ? (
        <QuickEntry excursion={excursion}>{lists}</QuickEntry>
      ) : (
        <View className="flex-1">{lists}</View>
      )}
    </AboveKeyboard>
  );
}
