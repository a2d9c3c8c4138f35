import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';
import { IdentificationNames } from '~/components/taxa/IdentificationNames';
import { TaxonTile } from '~/components/taxa/TaxonTile';
import { Chip } from '~/components/ui/Chip';
import { Icon } from '~/components/ui/Icon';
import { QueryView } from '~/components/ui/QueryView';
import { SearchField } from '~/components/ui/SearchField';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { listMapSpecies } from '~/db/mapLists';
import { useLanguage } from '~/hooks/useLanguage';
import { useQuery } from '~/hooks/useQuery';
import { useRowLimit } from '~/hooks/useRowLimit';
import type { Identification } from '~/lib/entities';
import { toRepeatedIdentification } from '~/lib/finds/quickFind';
import { getDisplayName, getSpeciesKey } from '~/lib/taxa/identification';

interface RadioRowProps {
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function RadioRow({ isSelected, onPress, children }: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-inset px-4 py-2 active:bg-inset"
    >
      {children}
      {isSelected && <Icon name="checkmark" color="accent" />}
    </Pressable>
  );
}

interface SpeciesFilterProps {
  excursionId: string | null;
  /** Null stands for all species. */
  selectedSpecies: Identification | null;
  onSelect: (species: Identification | null) => void;
}

function SpeciesList({ excursionId, selectedSpecies, onSelect }: SpeciesFilterProps): ReactElement {
  const { t } = useTranslation();
  const [filterText, setFilterText] = useState('');
  const { rowLimit, raiseRowLimit } = useRowLimit();
  const query = useQuery(listMapSpecies, excursionId, filterText, rowLimit);
  const selectedKey = selectedSpecies && getSpeciesKey(selectedSpecies);
  return (
    <>
      <View className="px-3 pb-2">
        <SearchField
          value={filterText}
          placeholder={t('finds.filter')}
          onChangeText={setFilterText}
        />
      </View>
      <QueryView query={query}>
        {(speciesList) => (
          <FlatList
            data={speciesList}
            keyboardShouldPersistTaps="handled"
            keyExtractor={getSpeciesKey}
            onEndReached={() => raiseRowLimit(speciesList.length)}
            ListHeaderComponent={
              <RadioRow isSelected={selectedKey === null} onPress={() => onSelect(null)}>
                <Text weight="semibold" className="flex-1">
                  {t('map.allSpecies')}
                </Text>
              </RadioRow>
            }
            ListEmptyComponent={
              <Text color="secondary" className="p-6 text-center">
                {t('common.noMatches')}
              </Text>
            }
            renderItem={({ item: species }) => (
              <RadioRow
                isSelected={getSpeciesKey(species) === selectedKey}
                onPress={() => onSelect(species)}
              >
                <TaxonTile taxon={species} />
                <View className="flex-1">
                  <IdentificationNames identification={toRepeatedIdentification(species)} />
                  <Text variant="metadata" color="secondary">
                    {t('counts.finds', { count: species.findCount })}
                  </Text>
                </View>
              </RadioRow>
            )}
          />
        )}
      </QueryView>
    </>
  );
}

/** A chip that names the species on the map, and opens the list of recorded species. */
export function SpeciesFilter({ onSelect, ...listProps }: SpeciesFilterProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const { selectedSpecies } = listProps;
  const name = selectedSpecies ? getDisplayName(selectedSpecies, language) : t('map.allSpecies');

  function selectSpecies(species: Identification | null): void {
    setIsOpen(false);
    onSelect(species);
  }

  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={t('map.speciesFilterLabel', { name })}
        trailingIcon="chevron-down"
        isSelected={selectedSpecies !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('map.speciesFilter')} onClose={() => setIsOpen(false)}>
          <SpeciesList {...listProps} onSelect={selectSpecies} />
        </Sheet>
      )}
    </>
  );
}
