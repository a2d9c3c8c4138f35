/**
 * German, English and Darwin Core headers, matched after `normalizeHeader`. The first match wins,
 * so `scientificNameID` is an identifier and `acceptedScientificName` an accepted name.
 */
const HEADER_PATTERNS = [
  ['unrelated', /(?<!val)id$|(key|code|nr|nummer|status)$|accordingto|publishedin|parent|child/],
  ['unrelated', /(accepted|valid|g(u|ue)ltig|akzeptiert).*auth?or|^synonym[es]$|basionym/],
  [
    'author',
    /^(scientific|taxon|species|art)?(name|namens)?(auth?or(s|en|ship|ity)?|erstbeschreiber)(name|zitat|citation|(and)?year|(und)?jahr)?$/,
  ],
  [
    'acceptedName',
    /^(accepted|akzeptiert|g(u|ue)ltig)|^(valid|current|aktuelle[rs]?)(scientific|species)?(name|taxon)|^synonym(of|von|zu)$|^taxonconcept$/,
  ],
  ['rank', /^(taxon|taxonomic|taxonomischer)?(rank|rang|rangstufe)(name)?$/],
  ['family', /^(taxon)?famil(y|ie|ien|ia)(name)?(wiss\w*|lat\w*)?$/],
  ['kingdom', /^(taxon)?(kingdom|reich|regnum)(name)?$/],
  ['genus', /^(taxon)?(genus|generic|gattungs?)(name)?$/],
  ['epithet', /^(specific|species|art)?epithet(on)?$|^art(zusatz|beiname)$/],
  ['infraspecificEpithet', /^(infra|sub)spe(cific|cies|zies)(epithet)?$|^(unterart|subsp|ssp)$/],
  ['unrelated', /famil|order|ordnung|class|klasse|group|gruppe/],
  ['vernacular', /vernacular|trivialname|volksname|^(deutsch|german|english|englisch)$/],
  [
    'vernacular',
    /^(common|local|deutsche?r?|dt|de|german|englisc?h(er)?|engl?|dutch|french)(art|species)?(names?|bezeichnung)$/,
  ],
  [
    'vernacular',
    /^(art|species|taxon|(art|species|taxon)?name)(common|deutsch|dt|de|german|englisc?h|engl?|en|dutch|french)$/,
  ],
  ['verbatimName', /name(aspublished|original|alt|old)$|^(verbatim|original|alter|old)\w*name/],
  ['verbatimName', /^synonym$/],
  [
    'scientificName',
    /^(full|art|species|taxon)?(name)?(sci(entific)?|wiss(enschaftl(iche?r?)?)?|lat(in|ein(ische?r?)?)?|(botani|zoologi)(cal|scher))(art|species|taxon)?(names?|bezeichnung)?$/,
  ],
  ['scientificName', /^(taxon|canonical|fulltaxon)name|^binom(en|ial)/],
  // Such a column can also hold vernacular names or epithets; its cells decide.
  ['species', /^(art|arten|species|spezies|taxon|taxa|sippe)$|^(art|arten|species|sippen)name/],
  ['species', /^(pflanzen|tier|vogel|baum|pilz|fisch)art(en)?$/],
  ['name', /^(full)?names?$|scientific|wissensch|latein|latinname/],
] as const;

export type HeaderKind = (typeof HEADER_PATTERNS)[number][0] | 'unknown';

function normalizeHeader(header: string): string {
  return header
    .normalize('NFD')
    .toLowerCase()
    .replace(/^\s*(dwc|col):|[^a-z]/g, '');
}

export function classifyHeader(header: string): HeaderKind {
  const normalizedHeader = normalizeHeader(header);
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(normalizedHeader))?.[0] ?? 'unknown';
}
