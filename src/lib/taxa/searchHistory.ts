import type { Identification } from '../entities';
import type { NameMatch } from './nameMatches';
import { listSearchTerms, listSuffixTerms, type SearchTerm } from './searchTerms';
import { createTermMatcher, type TermScan } from './termScan';

/** The history is reloaded after every find, but a name's terms never change. */
const termCache = new Map<string, SearchTerm[]>();

function getTerms(scientificName: string, vernacularDe = '', vernacularEn = ''): SearchTerm[] {
  const cacheKey = `${scientificName}\0${vernacularDe}\0${vernacularEn}`;
  let terms = termCache.get(cacheKey);
  if (!terms) {
    terms = [
      ...listSearchTerms({ scientificName, vernacularDe, vernacularEn }),
      ...listSuffixTerms(vernacularDe),
    ];
    termCache.set(cacheKey, terms);
  }
  return terms;
}

/** Lists the recorded names that match `scans`, by accepted name or else as they were entered. */
export function matchHistory(
  history: readonly Identification[],
  scans: readonly TermScan[],
): NameMatch[] {
  const matchers = scans
    .map((scan) => ({ isExact: scan.matchType === 'exact', matchesTerm: createTermMatcher(scan) }))
    .sort((first, second) => Number(second.isExact) - Number(first.isExact));
  const initials = new Set(scans.map((scan) => scan.lowerBound.charAt(0)));

  function matchName(
    recordedAs: Identification,
    scientificName: string,
    terms: SearchTerm[],
  ): NameMatch | null {
    const candidateTerms = terms.filter((term) => initials.has(term.text.charAt(0)));
    const matcher = matchers.find(({ matchesTerm }) => candidateTerms.some(matchesTerm));
    if (!matcher) return null;
    return { scientificName, kingdom: recordedAs.kingdom, isExact: matcher.isExact, recordedAs };
  }

  return history.flatMap((recorded) => {
    const { scientificName, enteredName, nameStatus, vernacularDe, vernacularEn } = recorded;
    const match = matchName(
      recorded,
      scientificName,
      getTerms(scientificName, vernacularDe, vernacularEn),
    );
    if (match || nameStatus !== 'synonym') return match ?? [];
    return matchName(recorded, enteredName, getTerms(enteredName)) ?? [];
  });
}
