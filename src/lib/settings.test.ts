import { parseSettings } from './settings';

it('defaults the accuracy threshold to 50 m', () => {
  expect(parseSettings(null).accuracyWarnM).toBe(50);
});

it('replaces only the invalid value with its default', () => {
  expect(parseSettings('{"language":"de","theme":"sepia"}')).toMatchObject({
    language: 'de',
    theme: 'system',
  });
});
