import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '~/hooks/useLanguage';
import type { Identification } from '~/lib/entities';
import { getVernacularName } from '~/lib/taxa/identification';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { ScientificName } from './ScientificName';
import { SynonymLine } from './SynonymLine';

interface IdentificationNamesProps {
  identification: Identification;
  /** Adds the author, enlarges the first line and never truncates. */
  isDetailed?: boolean;
}

/** The name lines of a find: vernacular name, scientific name, and synonym or unverified mark. */
export function IdentificationNames({
  identification,
  isDetailed = false,
}: IdentificationNamesProps): ReactElement {
  const { t } = useTranslation();
  const vernacularName = getVernacularName(identification, useLanguage());
  const { scientificName, enteredName, nameStatus, rank, author } = identification;
  const numberOfLines = isDetailed ? undefined : 2;
  const titleProps = {
    variant: isDetailed ? 'header' : 'body',
    weight: 'semibold',
    numberOfLines,
  } as const;

  if (nameStatus === 'unverified') {
    return (
      <View className="items-start">
        <Text {...titleProps}>{scientificName}</Text>
        <Badge tone="warning" label={t('taxon.unverified')} />
      </View>
    );
  }
  const nameProps = { name: scientificName, rank, author: isDetailed ? author : undefined };
  return (
    <View>
      {vernacularName ? (
        <>
          <Text {...titleProps}>{vernacularName}</Text>
          <ScientificName variant="label" numberOfLines={numberOfLines} {...nameProps} />
        </>
      ) : (
        <ScientificName {...titleProps} {...nameProps} />
      )}
      {nameStatus === 'synonym' && (
        <SynonymLine label={t('taxon.enteredAs')} name={enteredName} rank={rank} />
      )}
    </View>
  );
}
