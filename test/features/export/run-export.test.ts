import { deleteStaleExports } from '@/services/export-directories';
import { installFakeRenderSession, stallNextRender } from '@test/fakes/fake-render-session';
import { drawSolid } from '@test/support/input-images';
import { Pipeline } from '@test/support/pipeline';

// React Native implements setImmediate as a microtask, so jszip alone would never let a timer run.
jest.mock('jszip', () => {
  globalThis.setImmediate = (callback, ...args) => queueMicrotask(() => callback(...args));
  return jest.requireActual('jszip');
});

let pipeline;
let fileStore;
let plan;

beforeEach(async () => {
  pipeline = new Pipeline();
  fileStore = pipeline.services.fileStore;
  plan = await pipeline.planIcons(drawSolid('teal', 64));
});

afterEach(() => jest.restoreAllMocks());

function failZipWrite() {
  jest.spyOn(fileStore, 'openFileWriter').mockImplementationOnce(async (path) => {
    await fileStore.writeFile(path, new Uint8Array(10));
    return { writeBytes: jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error('ENOSPC')), close: jest.fn() };
  });
}

it('reports each file, then packaging', async () => {
  installFakeRenderSession(pipeline.services);
  const states = [];

  await pipeline.runExport(plan, { onProgress: ({ state }) => states.push(state) });

  expect(states).toEqual([...Array(19).fill('rendering'), ...Array(20).fill('packaging')]);
});

it('leaves only the zip', async () => {
  installFakeRenderSession(pipeline.services);

  const { zipPath } = await pipeline.runExport(plan);

  expect(fileStore.listPaths('cache')).toEqual([zipPath]);
});

it('renders identical outputs once', async () => {
  const session = installFakeRenderSession(pipeline.services);

  await pipeline.runExport(plan);

  expect(session.renderPng).toHaveBeenCalledTimes(13);
});

it('reads each source once when their outputs alternate', async () => {
  const otherPlan = await pipeline.planIcons(drawSolid('red', 64));
  const outputs = [0, 1, 2, 3].map((index) => [plan, otherPlan][index % 2].groups[0].outputs[index]);
  const readFile = jest.spyOn(fileStore, 'readFile');

  await pipeline.runExport({ ...plan, groups: [{ ...plan.groups[0], outputs }] });

  expect(readFile.mock.calls.filter(([path]) => path.startsWith('documents/'))).toHaveLength(2);
});

it('writes each entry to the zip before it reads the next', async () => {
  installFakeRenderSession(pipeline.services);
  const readFile = jest.spyOn(fileStore, 'readFile');
  const readCounts = [];
  jest
    .spyOn(fileStore, 'openFileWriter')
    .mockResolvedValue({ writeBytes: () => readCounts.push(readFile.mock.calls.length), close: jest.fn() });

  await pipeline.runExport(plan);

  expect(readCounts.slice(0, 19)).toEqual(Array.from({ length: 19 }, (_, index) => index + 1));
});

it.each(['rendering', 'packaging'])(
  'stops within one file of a cancellation during %s and leaves nothing',
  async (state) => {
    installFakeRenderSession(pipeline.services);
    const controller = new AbortController();
    const onProgress = jest.fn((progress) => {
      if (progress.state === state && progress.doneCount === 3) setTimeout(() => controller.abort());
    });

    const result = await pipeline.runExport(plan, { signal: controller.signal, onProgress });

    expect(result).toEqual({ state: 'cancelled' });
    expect(onProgress).toHaveBeenLastCalledWith(expect.objectContaining({ state, doneCount: 3 }));
    expect(fileStore.listPaths('cache')).toEqual([]);
  },
);

describe.each([
  [
    'a render',
    (session) => session.renderPng.mockResolvedValueOnce(new Uint8Array(9)).mockRejectedValueOnce(new Error('OOM')),
    /^icon-20@3x.png couldn’t be created/,
  ],
  [
    'a write',
    () => jest.spyOn(fileStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC')),
    /^icon-20@2x.png .* out of storage/,
  ],
  ['the zip', failZipWrite, /zip couldn’t be saved.* out of storage/],
])('when %s fails', (_, injectFailure, expectedMessage) => {
  let session;
  let result;

  beforeEach(async () => {
    session = installFakeRenderSession(pipeline.services);
    injectFailure(session);
    result = await pipeline.runExport(plan);
  });

  it('names the cause', () => {
    expect(result).toEqual({ state: 'failed', message: expect.stringMatching(expectedMessage) });
  });

  it('releases its files and its decoded sources', () => {
    expect(fileStore.listPaths('cache')).toEqual([]);
    expect(session.dispose).toHaveBeenCalledTimes(1);
  });

  it('succeeds on a retry', async () => {
    expect((await pipeline.runExport(plan)).state).toBe('done');
  });
});

it('stops when the rendered files pass 2 GB', async () => {
  installFakeRenderSession(pipeline.services).renderPng.mockResolvedValue({ length: 700_000_000 });
  jest.spyOn(fileStore, 'writeFile').mockResolvedValue();

  expect(await pipeline.runExport(plan)).toEqual({ state: 'failed', message: expect.stringMatching(/2 GB limit/) });
});

it('names a source that was deleted after it was picked', async () => {
  await fileStore.deletePath('documents/sources');

  const result = await pipeline.runExport(plan);

  expect(result).toEqual({
    state: 'failed',
    message: 'icon-20@2x.png couldn’t be created. “source.png” can no longer be read. Pick it again.',
  });
});

describe('the next launch', () => {
  it('removes a run that was interrupted', async () => {
    const session = installFakeRenderSession(pipeline.services);
    session.renderPng.mockResolvedValueOnce(new Uint8Array(9));
    stallNextRender(session);
    await new Promise((resolve) =>
      pipeline.runExport(plan, { onProgress: ({ doneCount }) => doneCount === 1 && resolve() }),
    );
    expect(fileStore.listPaths('cache')).toHaveLength(1);

    await deleteStaleExports(fileStore);

    expect(fileStore.listPaths('cache')).toEqual([]);
  });

  it.each([
    [5, 1],
    [61, 0],
  ])('%i minutes after an export, leaves %i zip', async (minuteCount, expectedCount) => {
    installFakeRenderSession(pipeline.services);
    await pipeline.runExport(plan);
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + minuteCount * 60_000);

    await deleteStaleExports(fileStore);

    expect(fileStore.listPaths('cache')).toHaveLength(expectedCount);
  });
});
