import type { Identification, OrganismGroup } from '~/lib/entities';
import { buildIdentification } from './builders';

type TaxonRow = [
  scientificName: string,
  family: string,
  vernacularEn: string,
  vernacularDe: string,
];

function buildTaxon(
  [scientificName, family, vernacularEn, vernacularDe]: TaxonRow,
  kingdom: string,
  organismGroup: OrganismGroup | null,
): Identification {
  return buildIdentification({
    scientificName,
    family,
    vernacularEn,
    vernacularDe,
    kingdom,
    organismGroup,
  });
}

const buildBird = (...row: TaxonRow): Identification => buildTaxon(row, 'Animalia', 'birds');
const buildPlant = (...row: TaxonRow): Identification => buildTaxon(row, 'Plantae', null);

export const SAMPLE_TAXA = {
  blackcap: buildBird('Sylvia atricapilla', 'Sylviidae', 'Eurasian Blackcap', 'Mönchsgrasmücke'),
  chiffchaff: buildBird('Phylloscopus collybita', 'Phylloscopidae', 'Chiffchaff', 'Zilpzalp'),
  blueTit: buildBird('Cyanistes caeruleus', 'Paridae', 'Blue Tit', 'Blaumeise'),
  shrike: buildBird('Lanius collurio', 'Laniidae', 'Red-backed Shrike', 'Neuntöter'),
  robin: buildBird('Erithacus rubecula', 'Muscicapidae', 'European Robin', 'Rotkehlchen'),
  oriole: buildBird('Oriolus oriolus', 'Oriolidae', 'Golden Oriole', 'Pirol'),
  ladysSlipper: buildPlant('Cypripedium calceolus', 'Orchidaceae', 'Lady’s slipper', 'Frauenschuh'),
  adonis: buildPlant(
    'Adonis vernalis',
    'Ranunculaceae',
    'Spring pheasant’s eye',
    'Frühlings-Adonisröschen',
  ),
  pasqueflower: buildPlant(
    'Pulsatilla patens',
    'Ranunculaceae',
    'Eastern pasqueflower',
    'Finger-Küchenschelle',
  ),
  brome: buildPlant('Bromus erectus', 'Poaceae', 'Upright brome', 'Aufrechte Trespe'),
  sedge: buildPlant('Carex humilis', 'Cyperaceae', 'Dwarf sedge', 'Erd-Segge'),
  flax: buildPlant('Linum perenne', 'Linaceae', 'Perennial flax', 'Ausdauernder Lein'),
  brimstone: buildTaxon(
    ['Gonepteryx rhamni', 'Pieridae', 'Brimstone', 'Zitronenfalter'],
    'Animalia',
    'butterflies',
  ),
  treeFrog: buildTaxon(
    ['Hyla arborea', 'Hylidae', 'European tree frog', 'Laubfrosch'],
    'Animalia',
    'amphibians',
  ),
  flyAgaric: buildTaxon(
    ['Amanita muscaria', 'Amanitaceae', 'Fly agaric', 'Fliegenpilz'],
    'Fungi',
    'fungi',
  ),
};
