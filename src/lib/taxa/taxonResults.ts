import type { Identification } from '../entities';
import { getSpeciesKey, pickIdentification } from './identification';
import { type RankedMatch, removeDuplicates } from './nameMatches';
import {
  findAcceptedUsage,
  type NameUsage,
  selectPrevailingUsages,
  type UsageIndex,
} from './nameUsages';

/** One row of the search results. Its name is `identification.enteredName`. */
export interface TaxonResult {
  identification: Identification;
  /** Of the row's own name, which for a synonym differs from the identification's. */
  author: string;
  rank: string;
  isMisapplied: boolean;
}

type TextField = 'author' | 'rank' | 'family' | 'vernacularDe' | 'vernacularEn';

/** Lists `usage`, then what the databases state about the same name in the same kingdom. */
function listDetailSources(usage: NameUsage, index: UsageIndex): NameUsage[] {
  const usages = index.get(usage.nameKey) ?? [];
  return [
    usage,
    ...usages.filter((other) => other.kingdom === usage.kingdom && !other.isMisapplied),
  ];
}

function getFirstText(sources: readonly NameUsage[], field: TextField): string {
  return sources.find((source) => source[field])?.[field] ?? '';
}

/** An import stores a name of unknown language in both fields. Another list can tell which it is. */
function getVernacular(
  sources: readonly NameUsage[],
  field: TextField,
  otherField: TextField,
): string {
  const otherLanguageNames = sources
    .filter((source) => source[field] !== source[otherField])
    .map((source) => source[otherField].toLowerCase());
  const sameLanguageSources = sources.filter(
    (source) => !otherLanguageNames.includes(source[field].toLowerCase()),
  );
  return getFirstText([...sameLanguageSources, ...sources], field);
}

function createResult(usage: NameUsage, index: UsageIndex): TaxonResult {
  const accepted = findAcceptedUsage(usage, index);
  const isSynonym = accepted.nameKey !== usage.nameKey;
  const sources = listDetailSources(accepted, index);
  const identification: Identification = {
    taxonId: getSpeciesKey(accepted),
    taxonDatabaseId: accepted.databaseId,
    scientificName: accepted.scientificName,
    enteredName: (isSynonym ? usage : accepted).scientificName,
    nameStatus: isSynonym ? 'synonym' : 'verified',
    author: getFirstText(sources, 'author'),
    rank: getFirstText(sources, 'rank'),
    family: getFirstText(sources, 'family'),
    kingdom: accepted.kingdom,
    organismGroup: sources.find((source) => source.organismGroup)?.organismGroup ?? null,
    vernacularDe: getVernacular(sources, 'vernacularDe', 'vernacularEn'),
    vernacularEn: getVernacular(sources, 'vernacularEn', 'vernacularDe'),
  };
  const { author, rank } = isSynonym || usage.isMisapplied ? usage : identification;
  return { identification, author, rank, isMisapplied: usage.isMisapplied };
}

/** Offers a recorded species again under its accepted name, without consulting a database. */
export function createRecordedResult(recorded: Identification): TaxonResult {
  const identification: Identification = {
    ...pickIdentification(recorded),
    enteredName: recorded.scientificName,
    nameStatus: recorded.nameStatus === 'unverified' ? 'unverified' : 'verified',
  };
  return { identification, author: recorded.author, rank: recorded.rank, isMisapplied: false };
}

export function getResultKey({ identification, isMisapplied }: TaxonResult): string {
  const { enteredName, author } = identification;
  return [getSpeciesKey(identification), author, enteredName, isMisapplied].join('|');
}

function resolveMatch(match: RankedMatch, index: UsageIndex): TaxonResult[] {
  const usages = (index.get(match.nameKey) ?? []).filter(
    ({ kingdom }) => !match.kingdom || kingdom === match.kingdom,
  );
  const misappliedUsages = usages.filter((usage) => usage.isSelected && usage.isMisapplied);
  return [...selectPrevailingUsages(usages), ...misappliedUsages].map((usage) =>
    createResult(usage, index),
  );
}

/**
 * Turns `matches` into results that show each taxon once: by its accepted name if that matches,
 * else by its first matching synonym. A synonym that was typed in full always stays.
 * If `includesUnlisted`, a recorded name that no database has is a result too.
 */
export function resolveMatches(
  matches: readonly RankedMatch[],
  index: UsageIndex,
  includesUnlisted: boolean,
): TaxonResult[] {
  const entries = matches.flatMap((match) => {
    const results = resolveMatch(match, index);
    if (results.length === 0 && match.recordedAs && includesUnlisted) {
      results.push(createRecordedResult(match.recordedAs));
    }
    return results.map((result) => ({
      result,
      speciesKey: getSpeciesKey(result.identification),
      isReplaceable: result.identification.nameStatus === 'synonym' && !match.isExact,
    }));
  });
  const preferredEntries = [...entries.filter((entry) => !entry.isReplaceable), ...entries];
  const results = entries.map(({ result, speciesKey, isReplaceable }) => {
    const replacement =
      isReplaceable && preferredEntries.find((entry) => entry.speciesKey === speciesKey);
    return replacement ? replacement.result : result;
  });
  return removeDuplicates(results, getResultKey);
}
