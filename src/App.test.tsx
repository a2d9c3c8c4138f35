import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createTestServices } from '../dev/testing/testServices';
import { App } from './App';

// The first render transforms React Native's lazily required modules.
configure({ asyncUtilTimeout: 30_000 });

it('starts a fresh install with the empty excursions list', async () => {
  render(<App services={createTestServices()} />);

  expect(await screen.findByText('No excursions yet')).toBeOnTheScreen();
});

it('opens a new excursion after saving it', async () => {
  render(<App services={createTestServices()} />);
  fireEvent.press(await screen.findByRole('button', { name: 'New excursion' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Isarauen North');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('No finds yet')).toBeOnTheScreen();
});

it('returns from a dialog to the unchanged form with the back button', async () => {
  const services = createTestServices();
  render(<App services={services} />);
  fireEvent.press(await screen.findByRole('button', { name: 'New excursion' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Isarauen North');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await screen.findByText('Discard changes?');

  await act(async () => services.backButton.pressButton());

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Isarauen North');
});

it('starts in the stored language', async () => {
  const services = createTestServices();
  await services.settingsStorage.writeJson('{"language":"de"}');

  render(<App services={services} />);

  expect(await screen.findByText('Noch keine Exkursionen')).toBeOnTheScreen();
});

it('asks for an update if the database has a newer schema', async () => {
  const services = createTestServices();
  const connection = await services.sqlite.openConnection('records.db');
  await connection.executeScript('PRAGMA user_version = 99');

  render(<App services={services} />);

  expect(await screen.findByText('Update Fundort')).toBeOnTheScreen();
});

it('leaves a corrupt database file unchanged', async () => {
  const services = createTestServices();
  const databasePath = services.files.getStorageUri('databases/records.db');
  const corruptContent = 'not a database'.repeat(100);
  mkdirSync(services.files.getStorageUri('databases'), { recursive: true });
  writeFileSync(databasePath, corruptContent);

  render(<App services={services} />);
  await screen.findByText('Your records could not be opened');

  expect(readFileSync(databasePath, 'utf8')).toBe(corruptContent);
});
