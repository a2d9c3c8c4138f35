import type { HeaderKind } from './headerVocabulary';

const BINOMIAL_PATTERN = /^[A-Z][a-zë-]+ (\([A-Z][a-z]+\) )?([×x] ?)?[a-z]{2}/;
const NON_EPITHET_PATTERN = /^[A-Z]| /;
const LOWERCASE_SECOND_WORD_PATTERN = /^\S+ (\(\S+ )?[a-z×]/;
/** What remains of `Pica pica (Linnaeus, 1758)` if the comma is taken for the delimiter. */
const UNCLOSED_BRACKET_PATTERN = /\([^()]*$/;
const NAME_WITHOUT_AUTHOR_PATTERN = /^[A-Z][a-zë-]+ [a-zë×. -]+$/;
/** Most epithets end like this, and few English or German words do: `Blue tit` is no match. */
const LATIN_BINOMIAL_PATTERN =
  /^[A-Z][a-zë-]+ ([×x] ?)?[a-zë-]+([aio]|ae|[iu]s|um|[ae]ns|[aei]x|or|ides|ense|ale|are|stre)( |$)/;

interface HeaderRule {
  score: number;
  /** At least half of the column's values must match. */
  requiredPattern?: RegExp;
}

/** A header that says "scientific name" outweighs anything that the cells can add. */
const HEADER_RULES: Partial<Record<HeaderKind, HeaderRule>> = {
  scientificName: { score: 5 },
  species: { score: 1.5, requiredPattern: NON_EPITHET_PATTERN },
  name: { score: 1, requiredPattern: LOWERCASE_SECOND_WORD_PATTERN },
  verbatimName: { score: 0.5, requiredPattern: BINOMIAL_PATTERN },
  genus: { score: 0.5 },
  acceptedName: { score: 0.4, requiredPattern: BINOMIAL_PATTERN },
  unknown: { score: 0, requiredPattern: LATIN_BINOMIAL_PATTERN },
};

export function isBinomial(text: string): boolean {
  return BINOMIAL_PATTERN.test(text);
}

function getMatchRatio(values: readonly string[], pattern: RegExp): number {
  return values.filter((value) => pattern.test(value)).length / Math.max(1, values.length);
}

export function matchesMostValues(values: readonly string[], pattern: RegExp): boolean {
  return getMatchRatio(values, pattern) >= 0.5;
}

export function hasMostlyLatinNames(values: readonly string[]): boolean {
  return matchesMostValues(values, LATIN_BINOMIAL_PATTERN);
}

/** Rates a column with the non-empty values `names` as the scientific name; 0 rules it out. */
export function scoreNameColumn(headerKind: HeaderKind, names: readonly string[]): number {
  const rule = HEADER_RULES[headerKind];
  if (!rule) return 0;
  if (names.length === 0) return rule.score;
  if (rule.requiredPattern && !matchesMostValues(names, rule.requiredPattern)) return 0;
  return (
    rule.score +
    2 * getMatchRatio(names, LATIN_BINOMIAL_PATTERN) +
    0.5 * getMatchRatio(names, NAME_WITHOUT_AUTHOR_PATTERN) -
    0.5 * getMatchRatio(names, UNCLOSED_BRACKET_PATTERN)
  );
}
