import type { Language } from '~/i18n/languages';
import type { Identification } from '../entities';
import { joinDetails } from '../text';
import { getVernacularName } from './identification';
import { getVernacularKey, splitWords } from './nameKeys';

/**
 * Returns the vernacular name in `language`. If only the other language's name contains
 * `searchText`, that name follows, so that the user sees why the taxon matches.
 */
export function getMatchingVernacular(
  identification: Identification,
  searchText: string,
  language: Language,
): string {
  const searchKeys = splitWords(searchText).map((word) => getVernacularKey([word]));
  function containsSearchText(name: string): boolean {
    const key = getVernacularKey(splitWords(name));
    return searchKeys.every((searchKey) => key.includes(searchKey));
  }
  const ownName = getVernacularName(identification, language);
  const otherName = getVernacularName(identification, language === 'de' ? 'en' : 'de');
  const isMatchVisible =
    containsSearchText(ownName) || containsSearchText(identification.enteredName);
  return joinDetails([ownName, !isMatchVisible && containsSearchText(otherName) && otherName]);
}
