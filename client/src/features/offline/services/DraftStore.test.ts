import { randomBytes, randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAdapters } from '../../../../../dev/fakes/createFakeAdapters';
import {
  buildQueuedEntry,
  listStorageKeys,
  openSyncQueue,
} from '../../../../../tests/support/offlineStorage';
import { getPastTime } from '../../../../../tests/support/time';
import { DraftStore } from './DraftStore';
import { StorageCipher } from './StorageCipher';

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeAdapters();
  await AsyncStorage.clear();
});

function openDraftStore(userId = 'nurse') {
  return new DraftStore(new StorageCipher(device), userId);
}

function buildDraft(overrides = {}) {
  const values = { text: 'Slept well' };
  return { id: randomUUID(), formKey: 'note', typedAt: getPastTime(0), values, ...overrides };
}

async function storeDraft(overrides = {}) {
  const draft = buildDraft(overrides);
  const draftStore = openDraftStore();
  draftStore.scheduleWrite(draft);
  await draftStore.flushWrites();
  return draft;
}

test('a draft is stored half a second after its first change, although typing continues', async () => {
  const draftStore = openDraftStore();
  const draft = buildDraft();
  draftStore.scheduleWrite({ ...draft, values: { text: 'Slept' } });
  jest.advanceTimersByTime(400);
  draftStore.scheduleWrite(draft);

  jest.advanceTimersByTime(100);

  expect(await draftStore.findDraft('note')).toEqual(draft);
});

test('a run of keystrokes is encrypted once', async () => {
  const encryptSpy = jest.spyOn(device.cipher, 'encryptBytes');
  const draftStore = openDraftStore();

  for (const text of ['S', 'Sl', 'Sle']) {
    draftStore.scheduleWrite(buildDraft({ id: 'draft', values: { text } }));
  }
  await draftStore.flushWrites();

  expect(encryptSpy).toHaveBeenCalledTimes(1);
});

test('a removal cancels a scheduled write', async () => {
  const draftStore = openDraftStore();
  draftStore.scheduleWrite(buildDraft({ id: 'draft' }));

  await draftStore.removeDraft('draft');
  await draftStore.flushWrites();

  expect(await listStorageKeys('draft')).toEqual([]);
});

test('a running write does not undo a removal', async () => {
  const draftStore = openDraftStore();
  draftStore.scheduleWrite(buildDraft({ id: 'draft' }));

  await Promise.all([draftStore.flushWrites(), draftStore.removeDraft('draft')]);

  expect(await listStorageKeys('draft')).toEqual([]);
});

test('a failed write does not stop the next one', async () => {
  const draftStore = openDraftStore();
  const draft = buildDraft();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  draftStore.scheduleWrite(draft);
  await draftStore.flushWrites();

  draftStore.scheduleWrite(draft);
  await draftStore.flushWrites();

  expect(await draftStore.findDraft('note')).toEqual(draft);
});

test("another user's draft is never decrypted", async () => {
  await storeDraft();
  const decryptSpy = jest.spyOn(device.cipher, 'decryptBytes');
  const draftStore = openDraftStore('doctor');

  await draftStore.pruneDrafts();

  expect(await draftStore.findDraft('note')).toBeUndefined();
  expect(decryptSpy).not.toHaveBeenCalled();
});

test('an unreadable draft does not hide a readable one', async () => {
  const draft = await storeDraft({ typedAt: getPastTime(1) });
  await AsyncStorage.setItem('wardbook.draft.nurse.damaged', `${getPastTime(0)}\ndamaged`);

  expect(await openDraftStore().findDraft('note')).toEqual(draft);
});

test('a draft is found until it is 24 hours old', async () => {
  const draft = await storeDraft({ typedAt: getPastTime(24 * 60 - 1) });
  expect(await openDraftStore().findDraft('note')).toEqual(draft);

  jest.advanceTimersByTime(60_000);

  expect(await openDraftStore().findDraft('note')).toBeUndefined();
});

test("pruning removes any user's expired draft", async () => {
  await storeDraft({ id: 'expired', typedAt: getPastTime(24 * 60) });
  await storeDraft({ id: 'recent' });

  await openDraftStore('doctor').pruneDrafts();

  expect(await listStorageKeys('draft')).toEqual(['wardbook.draft.nurse.recent']);
});

test('pruning keeps the 20 latest drafts', async () => {
  await storeDraft({ id: 'oldest', typedAt: getPastTime(1) });
  for (let index = 0; index < 20; index++) {
    await storeDraft();
  }

  await openDraftStore().pruneDrafts();

  const keys = await listStorageKeys('draft');
  expect(keys).toHaveLength(20);
  expect(keys).not.toContain('wardbook.draft.nurse.oldest');
});

test('pruning removes a draft whose entry is in the sync queue', async () => {
  const { id } = await storeDraft();
  await (await openSyncQueue(device)).saveEntry(buildQueuedEntry({ id }));

  await openDraftStore().pruneDrafts();

  expect(await listStorageKeys('draft')).toEqual([]);
});

test('a note of 10,000 Devanagari letters is stored', async () => {
  const letters = Array.from(randomBytes(10_000), (byte) =>
    String.fromCharCode(0x900 + (byte % 128)),
  );

  await storeDraft({ values: { text: letters.join('') } });

  expect(await listStorageKeys('draft')).toHaveLength(1);
});

test('a draft over the size limit is not stored', async () => {
  await storeDraft({ values: { text: randomBytes(50_000).toString('base64') } });

  expect(await listStorageKeys('draft')).toEqual([]);
});
