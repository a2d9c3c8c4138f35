import type { TFunction } from 'i18next';

const TRANSLATED_RANKS = [
  'kingdom',
  'phylum',
  'class',
  'order',
  'superfamily',
  'family',
  'subfamily',
  'tribe',
  'genus',
  'subgenus',
  'section',
  'series',
  'species aggregate',
  'species',
  'subspecies',
  'variety',
  'form',
  'unranked',
] as const;

const TRANSLATED_KINGDOMS = [
  'Animalia',
  'Plantae',
  'Fungi',
  'Bacteria',
  'Archaea',
  'Protozoa',
  'Viruses',
] as const;

/** Returns the rank in the user's language, or `rank` itself if it has no translation. */
export function getRankLabel(rank: string, t: TFunction): string {
  const translatedRank = TRANSLATED_RANKS.find((candidate) => candidate === rank);
  return translatedRank ? t(`taxon.rank.${translatedRank}`) : rank;
}

/** Returns the kingdom in the user's language, or `kingdom` itself if it has no translation. */
export function getKingdomLabel(kingdom: string, t: TFunction): string {
  const translatedKingdom = TRANSLATED_KINGDOMS.find((candidate) => candidate === kingdom);
  return translatedKingdom ? t(`taxon.kingdom.${translatedKingdom}`) : kingdom;
}
