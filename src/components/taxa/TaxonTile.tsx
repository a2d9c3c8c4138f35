import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Identification, OrganismGroup } from '~/lib/entities';
import { TINT_CLASSES, type Tone, useTheme } from '../ui/theme';

interface TileAppearance {
  icon: keyof typeof MaterialCommunityIcons.glyphMap;
  tone: Tone;
}

type TileTaxon = Pick<Identification, 'nameStatus' | 'kingdom' | 'organismGroup'>;

const GROUP_APPEARANCES: Record<OrganismGroup, TileAppearance> = {
  birds: { icon: 'bird', tone: 'info' },
  mammals: { icon: 'paw', tone: 'info' },
  reptiles: { icon: 'snake', tone: 'accent' },
  amphibians: { icon: 'waves', tone: 'accent' },
  fishes: { icon: 'fish', tone: 'info' },
  butterflies: { icon: 'butterfly', tone: 'accent' },
  dragonflies: { icon: 'bee', tone: 'accent' },
  grasshoppers: { icon: 'bug', tone: 'accent' },
  beetles: { icon: 'ladybug', tone: 'accent' },
  fungi: { icon: 'mushroom', tone: 'error' },
};

const KINGDOM_APPEARANCES = new Map<string, TileAppearance>([
  ['Plantae', { icon: 'flower', tone: 'success' }],
  ['Animalia', { icon: 'paw', tone: 'accent' }],
  ['Fungi', GROUP_APPEARANCES.fungi],
]);

function getAppearance({ nameStatus, kingdom, organismGroup }: TileTaxon): TileAppearance {
  if (nameStatus === 'unverified') return { icon: 'help', tone: 'warning' };
  if (organismGroup) return GROUP_APPEARANCES[organismGroup];
  return KINGDOM_APPEARANCES.get(kingdom) ?? { icon: 'leaf', tone: 'secondary' };
}

interface TaxonTileProps {
  taxon: TileTaxon;
  /** Drawn over the icon, such as a photo. */
  children?: ReactNode;
}

export function TaxonTile({ taxon, children }: TaxonTileProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = getAppearance(taxon);
  return (
    <View
      aria-hidden
      className={`h-[52px] w-[52px] items-center justify-center overflow-hidden rounded-[10px] ${TINT_CLASSES[tone]}`}
    >
      <MaterialCommunityIcons name={icon} size={28} color={colors[tone]} />
      {children}
    </View>
  );
}
