import { buildIdentification } from '../../../dev/records/builders';
import { getMatchingVernacular } from './matchingVernacular';

const BLACKBIRD = buildIdentification({
  scientificName: 'Turdus merula',
  vernacularDe: 'Amsel',
  vernacularEn: 'Blackbird',
});

it.each([
  ['tur mer', 'Blackbird'],
  ['black', 'Blackbird'],
  ['amsel', 'Blackbird · Amsel'],
])('shows an English user who types "%s" the name %s', (searchText, expectedName) => {
  expect(getMatchingVernacular(BLACKBIRD, searchText, 'en')).toBe(expectedName);
});
