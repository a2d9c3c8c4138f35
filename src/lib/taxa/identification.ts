import type { Language } from '~/i18n/languages';
import type { Identification } from '../entities';

/** Returns the identification of free text that the user keeps as typed. */
export function createUnverifiedIdentification(text: string): Identification {
  const name = text.trim().replace(/\s+/g, ' ');
  return {
    taxonId: null,
    taxonDatabaseId: null,
    scientificName: name,
    enteredName: name,
    nameStatus: 'unverified',
    author: '',
    rank: '',
    family: '',
    kingdom: '',
    organismGroup: null,
    vernacularDe: '',
    vernacularEn: '',
  };
}

/** Copies only the identification fields of `source`, such as a find. */
export function pickIdentification(source: Identification): Identification {
  return {
    taxonId: source.taxonId,
    taxonDatabaseId: source.taxonDatabaseId,
    scientificName: source.scientificName,
    enteredName: source.enteredName,
    nameStatus: source.nameStatus,
    author: source.author,
    rank: source.rank,
    family: source.family,
    kingdom: source.kingdom,
    organismGroup: source.organismGroup,
    vernacularDe: source.vernacularDe,
    vernacularEn: source.vernacularEn,
  };
}

/** Returns the empty string if the taxon has no vernacular name in `language`. */
export function getVernacularName(
  taxon: Pick<Identification, 'vernacularDe' | 'vernacularEn'>,
  language: Language,
): string {
  const name = language === 'de' ? taxon.vernacularDe : taxon.vernacularEn;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export function getDisplayName(identification: Identification, language: Language): string {
  return getVernacularName(identification, language) || identification.scientificName;
}

/** Identifies a species across databases. The kingdom separates homonyms such as Oenanthe. */
export function getSpeciesKey(taxon: Pick<Identification, 'scientificName' | 'kingdom'>): string {
  return `${taxon.kingdom}:${taxon.scientificName}`;
}
