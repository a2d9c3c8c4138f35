import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IdentificationNames } from '~/components/taxa/IdentificationNames';
import { TaxonTile } from '~/components/taxa/TaxonTile';
import { FieldError } from '~/components/ui/FormField';
import { Icon } from '~/components/ui/Icon';
import { IconTile } from '~/components/ui/IconTile';
import { Text } from '~/components/ui/Text';
import type { Identification } from '~/lib/entities';
import { getRankLabel } from '~/lib/taxa/taxonLabels';
import { joinDetails } from '~/lib/text';
import { useStores } from '~/stores/context';

interface SpeciesFieldProps {
  identification: Identification | null;
  isMissing: boolean;
  onChange: (identification: Identification) => void;
}

function ChosenSpecies({ identification }: { identification: Identification }): ReactElement {
  const { t } = useTranslation();
  const classification = joinDetails([getRankLabel(identification.rank, t), identification.family]);
  return (
    <>
      <TaxonTile taxon={identification} />
      <View className="flex-1">
        <IdentificationNames identification={identification} isDetailed />
        {classification ? (
          <Text variant="metadata" color="secondary">
            {classification}
          </Text>
        ) : null}
      </View>
    </>
  );
}

function SpeciesPrompt({ isMissing }: { isMissing: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <IconTile icon="search" tone={isMissing ? 'error' : 'accent'} />
      <View className="flex-1">
        <Text variant="header" color="accent">
          {t('find.chooseSpecies')}
        </Text>
        {isMissing ? (
          <FieldError message={t('find.speciesRequired')} />
        ) : (
          <Text variant="metadata" color="secondary">
            {t('find.chooseSpeciesHint')}
          </Text>
        )}
      </View>
    </>
  );
}

export function SpeciesField({
  identification,
  isMissing,
  onChange,
}: SpeciesFieldProps): ReactElement {
  const navigation = useNavigation();
  const { screenResults } = useStores();

  function openSearch(): void {
    screenResults.expectResult('SpeciesSearch', onChange);
    const initialQuery =
      identification?.nameStatus === 'unverified' ? identification.enteredName : '';
    navigation.navigate('SpeciesSearch', { initialQuery });
  }

  return (
    <Pressable
      role="button"
      testID="species"
      onPress={openSearch}
      className="min-h-20 flex-row items-center gap-3 border-b border-border px-4 py-2.5 active:bg-inset"
    >
      {identification ? (
        <ChosenSpecies identification={identification} />
      ) : (
        <SpeciesPrompt isMissing={isMissing} />
      )}
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
