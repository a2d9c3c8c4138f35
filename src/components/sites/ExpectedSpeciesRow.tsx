import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { ExpectedTaxon } from '~/db/visits';
import { useLanguage } from '~/hooks/useLanguage';
import { formatDate } from '~/lib/time/formatTime';
import { Icon } from '../ui/Icon';
import { BAR_MAX_FONT_SCALE, Text } from '../ui/Text';
import { CompactSpeciesName } from './CompactSpeciesName';

interface ExpectedSpeciesRowProps {
  taxon: ExpectedTaxon;
  isPressed: boolean;
  isDisabled: boolean;
  onRecord: () => void;
  onMarkAbsent: () => void;
}

export function ExpectedSpeciesRow({
  taxon,
  isPressed,
  isDisabled,
  onRecord,
  onMarkAbsent,
}: ExpectedSpeciesRowProps): ReactElement {
  const { t } = useTranslation();
  const lastFoundMonth = formatDate(taxon.lastFoundDate, useLanguage(), 'shortMonthYear');
  const name = taxon.scientificName;
  return (
    <View
      testID="expectedSpecies"
      className={`flex-row border-b border-inset ${isPressed ? 'bg-successTint' : 'bg-surface'}`}
    >
      <Pressable
        role="button"
        aria-label={t('expectedSpecies.record', { name })}
        disabled={isDisabled}
        onPress={() => onRecord()}
        className="min-h-14 flex-1 flex-row items-center gap-2.5 py-1.5 pl-4 active:opacity-60"
      >
        <Icon name="add-circle-outline" size={26} color="accent" />
        <CompactSpeciesName identification={taxon} detail={lastFoundMonth} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('expectedSpecies.markAbsent', { name })}
        disabled={isDisabled}
        onPress={() => onMarkAbsent()}
        className="max-w-[45%] justify-center pl-2 pr-3 active:opacity-60"
      >
        <View className="min-h-9 justify-center rounded-[18px] border border-outline px-3">
          <Text
            variant="metadata"
            weight="semibold"
            color="secondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="text-center"
          >
            {t('expectedSpecies.absent')}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
