import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLanguage } from '~/hooks/useLanguage';
import { getMatchingVernacular } from '~/lib/taxa/matchingVernacular';
import { getKingdomLabel, getRankLabel } from '~/lib/taxa/taxonLabels';
import type { TaxonResult } from '~/lib/taxa/taxonResults';
import { joinDetails } from '~/lib/text';
import { Text } from '../ui/Text';
import { IdentificationNames } from './IdentificationNames';
import { ScientificName } from './ScientificName';
import { SynonymLine } from './SynonymLine';

interface ResultNamesProps {
  result: TaxonResult;
  searchText: string;
}

function ResultNames({ result, searchText }: ResultNamesProps): ReactElement {
  const { t } = useTranslation();
  const { identification, author, rank, isMisapplied } = result;
  const { enteredName, scientificName, nameStatus, family, kingdom } = identification;
  const vernacular = getMatchingVernacular(identification, searchText, useLanguage());
  const details = joinDetails([getRankLabel(rank, t), family, getKingdomLabel(kingdom, t)]);
  return (
    <View>
      <ScientificName
        weight="semibold"
        numberOfLines={3}
        name={enteredName}
        rank={rank}
        author={author}
      />
      {nameStatus === 'synonym' && (
        <SynonymLine
          label={t(isMisapplied ? 'search.misappliedTo' : 'search.synonymOf')}
          name={scientificName}
          rank={identification.rank}
        />
      )}
      {vernacular !== '' && (
        <Text variant="label" numberOfLines={2}>
          {vernacular}
        </Text>
      )}
      {details !== '' && (
        <Text variant="metadata" color="secondary">
          {details}
        </Text>
      )}
    </View>
  );
}

interface TaxonResultRowProps extends ResultNamesProps {
  onPress: () => void;
}

export function TaxonResultRow({ result, searchText, onPress }: TaxonResultRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      testID="taxon"
      onPress={() => onPress()}
      className="min-h-14 justify-center border-b border-border px-4 py-2 active:bg-inset"
    >
      {result.identification.nameStatus === 'unverified' ? (
        <IdentificationNames identification={result.identification} />
      ) : (
        <ResultNames result={result} searchText={searchText} />
      )}
    </Pressable>
  );
}
