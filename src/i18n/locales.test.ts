import { selectLanguage } from './languages';
import de from './locales/de.json';
import en from './locales/en.json';

function listTexts(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    listTexts(resource).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholdersByKey(de)).toEqual(getPlaceholdersByKey(en));
});

it('has no empty text', () => {
  expect(listTexts({ de, en }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it('selects the first supported system language', () => {
  expect(selectLanguage(['fr', 'de', 'en'])).toBe('de');
});

it('falls back to English', () => {
  expect(selectLanguage(['fr'])).toBe('en');
});
