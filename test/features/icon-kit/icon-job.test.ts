import { DEFAULT_ICON_JOB, replaceIconSource } from '@/features/icon-kit/icon-job';

const illustration = { artwork: { kind: 'fullBleed' }, edgeColor: '#FFB340' };
const logoOnNavy = { artwork: { kind: 'logoOnColor' }, edgeColor: '#000080' };
const transparentLogo = { artwork: { kind: 'transparentLogo' }, edgeColor: null };

it('fills the icon with an illustration', () => {
  expect(replaceIconSource(DEFAULT_ICON_JOB, illustration)).toMatchObject({
    resizeMode: 'fill',
    backgroundColor: null,
  });
});

it('fits a logo and continues its own background color', () => {
  expect(replaceIconSource(DEFAULT_ICON_JOB, logoOnNavy)).toMatchObject({
    resizeMode: 'fit',
    backgroundColor: '#000080',
  });
});

it('drops the background that the previous logo brought', () => {
  const job = { ...DEFAULT_ICON_JOB, source: logoOnNavy, backgroundColor: '#000080' };

  expect(replaceIconSource(job, transparentLogo).backgroundColor).toBeNull();
});

it('keeps the settings that the user chose', () => {
  const settings = { resizeMode: 'stretch', backgroundColor: '#4F14BC' };

  expect(replaceIconSource({ ...DEFAULT_ICON_JOB, ...settings }, logoOnNavy)).toMatchObject(settings);
});

it('clears the dark and monochrome images of the previous artwork', () => {
  const job = {
    ...DEFAULT_ICON_JOB,
    source: illustration,
    darkSource: illustration,
    monochromeSource: transparentLogo,
  };

  expect(replaceIconSource(job, logoOnNavy)).toMatchObject({ darkSource: null, monochromeSource: null });
});
