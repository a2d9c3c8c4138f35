/** German words, usual abbreviations and the rank codes of GermanSL and Turboveg. */
const RANKS_BY_ALIAS = indexByAlias({
  kingdom: ['reich', 'regnum'],
  phylum: ['stamm', 'abteilung', 'abt'],
  subphylum: ['unterstamm', 'unterabteilung', 'uab'],
  class: ['klasse', 'kla'],
  order: ['ordnung', 'ord'],
  superfamily: ['überfamilie'],
  family: ['familie', 'fam'],
  subfamily: ['unterfamilie', 'subfam', 'sfa'],
  tribe: ['tribus'],
  genus: ['gattung', 'gen', 'gat'],
  subgenus: ['untergattung', 'subg', 'subgen', 'sge'],
  section: ['sektion', 'sect', 'sec'],
  subsection: ['untersektion', 'subsect', 'sse'],
  series: ['serie', 'ser'],
  'species aggregate': ['aggregate', 'aggregat', 'artengruppe', 'sammelart', 'agg', 'ag1', 'ag2'],
  species: ['art', 'spezies', 'sp', 'spec', 'spe'],
  subspecies: ['unterart', 'subspezies', 'subsp', 'ssp'],
  variety: ['varietät', 'varietas', 'var'],
  form: ['forma', 'f', 'fo', 'for'],
  unranked: ['ranglos', 'no rank', 'ora', 'root', 'ag3', 'cl1', 'cl2', 'cl3', 'cl4', 'cl5'],
});

const KINGDOMS_BY_ALIAS = indexByAlias({
  Animalia: ['animalia', 'metazoa', 'animal', 'animals', 'tier', 'tiere'],
  Plantae: ['plantae', 'viridiplantae', 'plant', 'plants', 'pflanze', 'pflanzen'],
  Fungi: ['fungi', 'fungus', 'pilz', 'pilze'],
});

function indexByAlias(aliasesByTerm: Record<string, string[]>): Map<string, string> {
  return new Map(
    Object.entries(aliasesByTerm).flatMap(([term, aliases]) =>
      aliases.map((alias) => [alias, term] as const),
    ),
  );
}

/** Returns the lowercase English rank. An unknown `text` is only lowercased. */
export function normalizeRank(text: string): string {
  const rank = text.toLowerCase();
  return RANKS_BY_ALIAS.get(rank.replace(/\.$/, '')) ?? rank;
}

/** Returns the kingdom's scientific name. An unknown `text` is returned unchanged. */
export function normalizeKingdom(text: string): string {
  return KINGDOMS_BY_ALIAS.get(text.toLowerCase()) ?? text;
}
