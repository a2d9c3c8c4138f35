import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '~/components/ui/Chip';
import { IconButton } from '~/components/ui/IconButton';
import { SearchField } from '~/components/ui/SearchField';
import type { ExcursionSummary } from '~/db/excursions';
import { RecordingToggle } from './RecordingToggle';

export type FindsView = 'finds' | 'species';

interface FindsToolbarProps {
  excursion: ExcursionSummary;
  view: FindsView;
  /** Null while the filter field is closed. */
  filterText: string | null;
  onViewChange: (view: FindsView) => void;
  onFilterChange: (filterText: string | null) => void;
}

export function FindsToolbar({
  excursion,
  view,
  filterText,
  onViewChange,
  onFilterChange,
}: FindsToolbarProps): ReactElement {
  const { t } = useTranslation();
  const isFiltering = filterText !== null;
  return (
    <View className="border-b border-border bg-surface py-1">
      <View className="flex-row items-center pl-3 pr-2">
        <View role="tablist" className="flex-1 flex-row flex-wrap gap-x-2">
          <Chip
            role="tab"
            label={t('finds.findsView', { count: excursion.findCount })}
            isSelected={view === 'finds'}
            onPress={() => onViewChange('finds')}
          />
          <Chip
            role="tab"
            label={t('finds.speciesView', { count: excursion.speciesCount })}
            isSelected={view === 'species'}
            onPress={() => onViewChange('species')}
          />
        </View>
        <IconButton
          variant="outlined"
          size={18}
          color="foreground"
          icon={isFiltering ? 'close' : 'funnel-outline'}
          label={t(isFiltering ? 'finds.closeFilter' : 'finds.filter')}
          onPress={() => onFilterChange(isFiltering ? null : '')}
        />
        <RecordingToggle excursion={excursion} />
      </View>
      {isFiltering && (
        <View className="px-3 py-1">
          <SearchField
            autoFocus={filterText === ''}
            value={filterText}
            placeholder={t('finds.filter')}
            onChangeText={onFilterChange}
          />
        </View>
      )}
    </View>
  );
}
