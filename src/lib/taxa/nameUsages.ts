import type { ChecklistName } from './checklist';
import { getNameKey } from './nameKeys';

/** What one database states about a name. */
export interface NameUsage extends ChecklistName {
  nameKey: string;
  isMisapplied: boolean;
  databaseId: string;
  /** The lowest number prevails where databases disagree. */
  precedence: number;
  /** A usage outside the selected database only contributes missing details. */
  isSelected: boolean;
}

/** The usages of each name key, in order of precedence. */
export type UsageIndex = ReadonlyMap<string, readonly NameUsage[]>;

// "Nyl. non auct." and "sensu lato" cite a name in its proper sense.
const PROPER_SENSE_PATTERN = /\b(non|nec)[ ,]+(sensu )?auct|\bsensu (lat|str|ampl)/g;
const MISAPPLICATION_PATTERN = /\b([Aa]uctt?|auctorum|sensu)\b/;

export function isMisappliedAuthor(author: string): boolean {
  return MISAPPLICATION_PATTERN.test(author.replace(PROPER_SENSE_PATTERN, ''));
}

/** Returns the kingdom that all of `usages` agree on, or the empty string. */
function getCommonKingdom(usages: readonly NameUsage[]): string {
  const [kingdom = '', otherKingdom] = new Set(
    usages.map((usage) => usage.kingdom).filter(Boolean),
  );
  return otherKingdom ? '' : kingdom;
}

/** Sorts the usages of one name, and gives those without a kingdom the one that the others state. */
export function reconcileUsages(usages: readonly NameUsage[]): NameUsage[] {
  function inferKingdom({ family }: NameUsage): string {
    return (
      getCommonKingdom(usages) ||
      getCommonKingdom(usages.filter((other) => family && other.family === family))
    );
  }
  return usages
    .map((usage) => (usage.kingdom ? usage : { ...usage, kingdom: inferKingdom(usage) }))
    .sort(
      (first, second) =>
        first.precedence - second.precedence ||
        Number(first.acceptedName !== '') - Number(second.acceptedName !== '') ||
        first.scientificName.length - second.scientificName.length,
    );
}

/** Keeps, for each kingdom, the proper usages of the first selected database that has any. */
export function selectPrevailingUsages(usages: readonly NameUsage[]): NameUsage[] {
  const properUsages = usages.filter((usage) => usage.isSelected && !usage.isMisapplied);
  return properUsages.filter(
    ({ kingdom, databaseId }) =>
      properUsages.find((other) => other.kingdom === kingdom)?.databaseId === databaseId,
  );
}

/** Returns the accepted taxon of `usage`, which is `usage` itself unless it is a synonym. */
export function findAcceptedUsage(usage: NameUsage, index: UsageIndex): NameUsage {
  if (!usage.acceptedName) return usage;
  const nameKey = getNameKey(usage.acceptedName);
  const targets = (index.get(nameKey) ?? []).filter(
    ({ kingdom }) => !usage.kingdom || kingdom === usage.kingdom,
  );
  const prevailingTargets = selectPrevailingUsages(targets);
  const acceptedTargets = prevailingTargets.filter(({ acceptedName }) => !acceptedName);
  // The broad and the strict sense of a name share one key.
  const accepted =
    acceptedTargets.find(({ scientificName }) => scientificName === usage.acceptedName) ??
    acceptedTargets[0];
  if (accepted) return accepted;
  const [target, otherTarget] = prevailingTargets;
  // A database of higher precedence can list the accepted name as a synonym in turn.
  if (target && !otherTarget && target.precedence < usage.precedence) {
    return findAcceptedUsage(target, index);
  }
  return {
    ...usage,
    nameKey,
    scientificName: usage.acceptedName,
    acceptedName: '',
    author: '',
    rank: '',
    kingdom: usage.kingdom || getCommonKingdom(targets),
  };
}
