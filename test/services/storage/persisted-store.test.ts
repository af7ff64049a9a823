import { z } from 'zod';

import { addTemplate, customTemplateStore } from '@/features/templates/stores/template-store';
import { createPersistedStore } from '@/services/storage/persisted-store';
import { useStorageNoticeStore } from '@/services/storage/storage-notice-store';
import { yieldToEventLoop } from '@/utils/yield-to-event-loop';
import { createKeyValueStore } from '@test/fakes/in-memory-key-value-store';
import { createCustomTemplate } from '@test/support/pipeline';

const KEY = 'templates.custom';
const oldTemplate = createCustomTemplate({ name: 'Old' });
const newTemplate = createCustomTemplate({ name: 'New' });

const serializeTemplates = (templates, version = 1) => JSON.stringify({ version, data: { templates } });
const getTemplates = () => customTemplateStore.useValue.getState().templates;
const getNotices = () => useStorageNoticeStore.getState().notices;
const listFaults = () => getNotices().map((notice) => notice.fault);
const listStoredNames = (storage) => JSON.parse(storage.items[KEY]).data.templates.map((template) => template.name);

async function saveTemplate(template) {
  addTemplate(template);
  await yieldToEventLoop();
}

beforeEach(() => useStorageNoticeStore.setState({ notices: [] }));

it('writes each save with its version', async () => {
  const storage = createKeyValueStore();
  await customTemplateStore.load(storage);

  await saveTemplate(newTemplate);

  expect(JSON.parse(storage.items[KEY])).toEqual({ version: 1, data: { templates: [newTemplate] } });
});

describe.each([
  ['invalid JSON', '{"version":1,"data":{"templ', []],
  ['a newer version', serializeTemplates([oldTemplate], 2), []],
  [
    'one invalid template among valid ones',
    serializeTemplates([{ ...newTemplate, sizes: 7 }, oldTemplate]),
    [oldTemplate],
  ],
])('%s', (_, text, expectedTemplates) => {
  it('shows a notice and keeps what validates', async () => {
    await customTemplateStore.load(createKeyValueStore({ [KEY]: text }));

    expect([listFaults(), getTemplates()]).toEqual([['damaged'], expectedTemplates]);
  });

  it('is backed up before any other write', async () => {
    const storage = createKeyValueStore({ [KEY]: text });

    await customTemplateStore.load(storage);

    expect(storage.setItem.mock.calls[0]).toEqual(['templates.custom.backup', text]);
  });

  it('is not overwritten when its backup fails', async () => {
    const storage = createKeyValueStore({ [KEY]: text });
    storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));
    await customTemplateStore.load(storage);

    await saveTemplate(newTemplate);

    expect(storage.setItem).not.toHaveBeenCalledWith(KEY, expect.anything());
  });
});

it('does not overwrite an earlier backup', async () => {
  const storage = createKeyValueStore({ [KEY]: 'second', 'templates.custom.backup': 'first' });

  await customTemplateStore.load(storage);

  expect(storage.items).toMatchObject({ 'templates.custom.backup': 'first', 'templates.custom.backup.2': 'second' });
});

describe('after a failed read', () => {
  let storage;

  beforeEach(async () => {
    storage = createKeyValueStore({ [KEY]: serializeTemplates([oldTemplate]) });
    storage.getItem.mockRejectedValueOnce(new Error('EIO')).mockRejectedValueOnce(new Error('EIO'));
    await customTemplateStore.load(storage);
    await saveTemplate(newTemplate);
  });

  it('shows a notice and does not write the key', () => {
    expect([listFaults(), listStoredNames(storage)]).toEqual([['readFailed'], ['Old']]);
  });

  it('merges the stored and the new templates once a read succeeds', async () => {
    await getNotices()[0].retry();

    expect([listFaults(), listStoredNames(storage)]).toEqual([[], ['New', 'Old']]);
  });
});

describe('after a failed write', () => {
  let storage;

  beforeEach(async () => {
    storage = createKeyValueStore({ [KEY]: serializeTemplates([oldTemplate]) });
    storage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await customTemplateStore.load(storage);
    await saveTemplate(newTemplate);
  });

  it('shows a notice and keeps the change in memory', () => {
    expect([listFaults(), getTemplates()]).toEqual([['writeFailed'], [newTemplate, oldTemplate]]);
  });

  it('saves the change on a retry', async () => {
    await getNotices()[0].retry();

    expect([listFaults(), listStoredNames(storage)]).toEqual([[], ['New', 'Old']]);
  });
});

describe('a store of plain fields', () => {
  const store = createPersistedStore({
    key: 'jobs.test',
    label: 'test',
    schema: z.object({ text: z.string(), size: z.number() }),
    defaultValue: { text: '', size: 1 },
  });

  it('resets only the invalid field', async () => {
    await store.load(createKeyValueStore({ 'jobs.test': '{"version":1,"data":{"text":"kept","size":"big"}}' }));

    expect(store.useValue.getState()).toEqual({ text: 'kept', size: 1 });
  });

  it('gives a missing field its default without a notice', async () => {
    await store.load(createKeyValueStore({ 'jobs.test': '{"version":1,"data":{"text":"kept"}}' }));

    expect([listFaults(), store.useValue.getState()]).toEqual([[], { text: 'kept', size: 1 }]);
  });

  it('reports a value above 1 MB instead of writing it', async () => {
    const storage = createKeyValueStore();
    await store.load(storage);

    store.update({ text: '字'.repeat(340_000) });
    await yieldToEventLoop();

    expect([listFaults(), storage.items]).toEqual([['tooLarge'], {}]);
  });
});
