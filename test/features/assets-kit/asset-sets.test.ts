import { addSetsFromSources, createEmptySet, replaceLightSource } from '@/features/assets-kit/services/asset-sets';
import { listSetProblems } from '@/features/assets-kit/services/set-problems';

function createSource(displayName, width = 72, height = width) {
  return { displayName, width, height };
}

function createSet(fields) {
  return { ...createEmptySet(), name: 'logo', lightSource: createSource('logo.png'), ...fields };
}

it.each([
  [['logo.png', 'logo-dark.png'], [['logo', 'logo.png', 'logo-dark.png']]],
  [['Logo_Dark@2x.PNG', 'logo@2x.png'], [['logo', 'logo@2x.png', 'Logo_Dark@2x.PNG']]],
  [['tab-light.png', 'tab-dark.png'], [['tab', 'tab-light.png', 'tab-dark.png']]],
  [['star.png', 'star@3x.png', 'star@2x.png'], [['star', 'star@3x.png', undefined]]],
  [
    ['traffic-light.png', 'after-dark.png'],
    [
      ['traffic-light', 'traffic-light.png', undefined],
      ['after-dark', 'after-dark.png', undefined],
    ],
  ],
  [
    ['hero.png', 'hero.jpg'],
    [
      ['hero', 'hero.png', undefined],
      ['hero', 'hero.jpg', undefined],
    ],
  ],
])('makes sets from %j', (filenames, expected) => {
  const sets = addSetsFromSources(
    [],
    filenames.map((filename) => createSource(filename)),
  );

  expect(sets.map((set) => [set.name, set.lightSource.displayName, set.darkSource?.displayName])).toEqual(expected);
});

it('adds a dark file to the existing set of its name', () => {
  const sets = addSetsFromSources([createSet()], [createSource('logo-dark.png')]);

  expect(sets.map((set) => set.darkSource.displayName)).toEqual(['logo-dark.png']);
});

it.each([
  ['logo.png', { width: 24, height: 12 }],
  ['logo@2x.png', { width: 36, height: 18 }],
  ['logo@3x.png', { width: 24, height: 12 }],
])('reads the base size of a 72 × 36 %s', (filename, expected) => {
  expect(addSetsFromSources([], [createSource(filename, 72, 36)])[0].baseSize).toEqual(expected);
});

it.each([
  [true, { width: 30, height: 15 }],
  [false, { width: 30, height: 30 }],
])('keeps a chosen width for a new source, with isAspectLocked %s', (isAspectLocked, expected) => {
  const set = createSet({ baseSize: { width: 30, height: 30 }, isAspectLocked });

  expect(replaceLightSource(set, createSource('wide.png', 200, 100)).baseSize).toEqual(expected);
});

it.each([
  [{ name: '' }, /Give this set a name/],
  [{ name: '../logo' }, /can’t start or end with a dot/],
  [{ name: 'a:b' }, /or contain/],
  [{ name: 'appicon' }, /already uses this name/],
  [{ scales: [] }, /at least one scale/],
  [{ lightSource: null }, /Pick a light image/],
  [{ baseSize: { width: 2731, height: 10 } }, /At 3x this set is 8193 px, and the limit is 8192/],
])('reports the problem of %j', (fields, expected) => {
  expect(listSetProblems([createSet(fields)])).toEqual([[expect.stringMatching(expected)]]);
});

it('reports names that differ only in letter case on both sets', () => {
  const sets = ['Logo', 'logo', 'other'].map((name) => createSet({ name }));

  expect(listSetProblems(sets)).toEqual([['Another set has this name.'], ['Another set has this name.'], []]);
});
