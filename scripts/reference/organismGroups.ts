import { ORGANISM_GROUPS, type OrganismGroup } from '~/lib/entities';

export const CLASSIFICATION_RANKS = ['family', 'order', 'class', 'kingdom'] as const;

export type Classification = Record<(typeof CLASSIFICATION_RANKS)[number], string>;

/** The orders, classes or kingdom of each group. Checklists divide reptiles and fishes differently. */
const GROUP_TAXA: Record<OrganismGroup, readonly string[]> = {
  birds: ['Aves'],
  mammals: ['Mammalia'],
  reptiles: ['Reptilia', 'Squamata', 'Testudines', 'Crocodylia', 'Sphenodontia'],
  amphibians: ['Amphibia'],
  fishes: [
    'Actinopteri',
    'Actinopterygii',
    'Cephalaspidomorphi',
    'Chondrichthyes',
    'Chondrostei',
    'Cladistii',
    'Coelacanthi',
    'Coelacanthimorpha',
    'Dipneusti',
    'Dipnoi',
    'Elasmobranchii',
    'Holocephali',
    'Holostei',
    'Hyperoartia',
    'Myxini',
    'Petromyzonti',
    'Sarcopterygii',
    'Teleostei',
  ],
  butterflies: ['Lepidoptera'],
  dragonflies: ['Odonata'],
  grasshoppers: ['Orthoptera'],
  beetles: ['Coleoptera'],
  fungi: ['Fungi'],
};

const GROUPS_BY_TAXON = new Map(
  ORGANISM_GROUPS.flatMap((group) => GROUP_TAXA[group].map((taxon) => [taxon, group] as const)),
);

export function getOrganismGroup(classification: Classification): OrganismGroup | null {
  return (
    GROUPS_BY_TAXON.get(classification.order) ??
    GROUPS_BY_TAXON.get(classification.class) ??
    GROUPS_BY_TAXON.get(classification.kingdom) ??
    null
  );
}
