import { assetsStore } from '@/features/assets-kit/assets-store';
import { screenshotStore } from '@/features/screenshot-kit/screenshot-store';
import { textStore } from '@/features/text-kit/text-store';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';
import { createKeyValueStore } from '@test/fakes/in-memory-key-value-store';
import storedItems from '@test/fixtures/stored-data-v1.json';

async function updateAfterFailedRead(store, key, changes) {
  const storage = createKeyValueStore({ [key]: JSON.stringify(storedItems[key]) });
  storage.getItem.mockRejectedValueOnce(new Error('EIO'));
  await store.load(storage);
  store.updateJob(changes);
  await yieldToEventLoop();
  return JSON.parse(storage.items[key]).data;
}

it.each([
  ['jobs.assets', 'sets', assetsStore],
  ['jobs.screenshot', 'screenshots', screenshotStore],
])('%s keeps the stored and the new %s after a failed read', async (key, field, store) => {
  const storedEntries = storedItems[key].data[field];
  const newEntry = { ...storedEntries[0], id: 'new' };

  const job = await updateAfterFailedRead(store, key, { [field]: [newEntry] });

  expect(job[field]).toEqual([newEntry, ...storedEntries]);
});

it('keeps the stored and the typed lines after a failed read', async () => {
  const job = await updateAfterFailedRead(textStore, 'jobs.text', { text: 'New record' });

  expect(job.text).toBe('Level up!\nGame over\nNew record');
});

it('does not repeat the stored lines while a backup cannot be written', async () => {
  const storage = createKeyValueStore({ 'jobs.text': '{"version":1,"data":{"text":"Go","fontSize":0}}' });
  storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));
  await textStore.load(storage);

  textStore.updateJob({ text: 'Go!' });
  await yieldToEventLoop();

  expect(textStore.useJob.getState().text).toBe('Go!');
});
