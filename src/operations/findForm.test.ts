import type { Database } from '~/db/connection';
import { getLatestFindDraft, upsertFindDraft } from '~/db/findDrafts';
import { countFindPhotos } from '~/db/findPhotos';
import { upsertFind } from '~/db/finds';
import type { FindDraft } from '~/lib/finds/findDraft';
import { buildExcursion, buildFind, buildPhoto, EXCURSION_ID } from '../../dev/records/builders';
import { createTestStorage } from '../../dev/testing/testStorage';
import { deleteFind, discardFindDraft } from './findDeletion';
import { type FindFormData, loadFindForm, saveFind } from './findForm';
import { incrementFindCount } from './quickEntry';
import type { RecordStorage } from './recordStorage';

const SAVED_FIND = buildFind({ id: 'saved', count: 3, values: { layer: 'herb', sex: 'male' } });

let storage: RecordStorage;
let database: Database;

beforeEach(async () => {
  storage = await createTestStorage({
    excursions: [buildExcursion()],
    finds: [SAVED_FIND],
    photos: [buildPhoto({ draftFindId: 'new' })],
  });
  database = storage.database;
});

function loadForm(findId: string) {
  return loadFindForm(database, EXCURSION_ID, findId, {});
}

function storeDraft({ initialDraft, savedDraft }: FindFormData, changes: Partial<FindDraft>) {
  return database.write((transaction) =>
    upsertFindDraft(transaction, { ...initialDraft, ...changes, baseDraft: savedDraft }),
  );
}

describe('the draft of a new find', () => {
  it('is resumed with its changes', async () => {
    await storeDraft(await loadForm('new'), { notes: 'On the bank' });

    expect(await loadForm('new')).toMatchObject({
      isResumed: true,
      initialDraft: { notes: 'On the bank' },
    });
  });

  it('is not stored after the find was saved', async () => {
    const form = await loadForm('new');
    await saveFind(database, buildFind({ id: 'new' }));

    await storeDraft(form, { notes: 'On the bank' });

    expect(await getLatestFindDraft(database)).toBeNull();
  });

  it('deletes no photo if it is discarded after the find was saved', async () => {
    await saveFind(database, buildFind({ id: 'new' }));

    await discardFindDraft(storage, 'new', 'deletePhotos');

    expect(await countFindPhotos(database, 'new')).toBe(1);
  });
});

describe('the draft of a saved find', () => {
  it('is not stored after the find was deleted', async () => {
    const form = await loadForm('saved');
    await deleteFind(storage, 'saved', 'keepPhotos');

    await storeDraft(form, { notes: 'On the bank' });

    expect(await getLatestFindDraft(database)).toBeNull();
  });

  it('keeps a count that was raised after it was stored', async () => {
    await storeDraft(await loadForm('saved'), { notes: 'On the bank' });

    await incrementFindCount(database, 'saved');

    const { initialDraft } = await loadForm('saved');
    expect(initialDraft).toMatchObject({ notes: 'On the bank', countText: '4' });
  });

  it('overrides only the attribute values that it changed', async () => {
    await storeDraft(await loadForm('saved'), { values: { layer: 'herb', height: '2' } });

    const mergedFind = { ...SAVED_FIND, values: { layer: 'tree', sex: 'male', cover: '+' } };
    await database.write((transaction) => upsertFind(transaction, mergedFind));

    const { initialDraft } = await loadForm('saved');
    expect(initialDraft.values).toEqual({ layer: 'tree', cover: '+', height: '2' });
  });
});
