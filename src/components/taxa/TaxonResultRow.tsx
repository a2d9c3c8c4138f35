import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useLanguage } from '~/hooks/useLanguage';
import { getMatchingVernacular } from '~/lib/taxa/matchingVernacular';
import type { TaxonResult } from '~/lib/taxa/taxonResults';
import { ChecklistEntry } from './ChecklistEntry';
import { IdentificationNames } from './IdentificationNames';

interface ResultNamesProps {
  result: TaxonResult;
  searchText: string;
}

function ResultNames({ result, searchText }: ResultNamesProps): ReactElement {
  const { identification, author, rank, isMisapplied } = result;
  const { enteredName, scientificName, nameStatus, family, kingdom } = identification;
  const vernacular = getMatchingVernacular(identification, searchText, useLanguage());
  const acceptedName = nameStatus === 'synonym' ? scientificName : null;
  const record = {
    scientificName: enteredName,
    author,
    rank,
    family,
    kingdom,
    vernacular,
    acceptedName,
  };
  return <ChecklistEntry record={record} isMisapplied={isMisapplied} />;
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
