import { BUILT_IN_TEMPLATES } from '@/features/templates/built-in-templates';
import { createLineScene, styleLine } from '@/features/text-kit/scenes/text-scenes';
import { createTextPlan } from '@/features/text-kit/services/create-text-plan';
import { DEFAULT_TEXT_JOB, textJobSchema } from '@/features/text-kit/text-job';
import { TEXT_PRESETS } from '@/features/text-kit/text-presets';
import { getMaxDifference } from '@test/support/output-files';
import { createCustomTemplate, findCheck, listPaths, Pipeline } from '@test/support/pipeline';

const pipeline = new Pipeline();
const PLAIN_STYLE = {
  fontId: 'inter',
  fontSize: 100,
  fillColor: '#FF0000',
  fillEndColor: null,
  strokeWidth: 0,
  shadowColor: null,
  cropToOpaque: true,
};
let measureText;

beforeAll(async () => {
  measureText = await pipeline.loadMeasureText();
});

function planText(job, templates = BUILT_IN_TEMPLATES) {
  return createTextPlan({ ...DEFAULT_TEXT_JOB, ...job }, templates, measureText);
}

function renderText(job) {
  return pipeline.renderOutput(planText(job).plan, '.png');
}

/** Returns the width of each run of columns that have visible pixels, from left to right. */
function listGlyphRunWidths(image) {
  const hasPixels = (x) => Array.from({ length: image.height }).some((_, y) => image.getPixel(x, y)[3] > 127);
  const columns = Array.from({ length: image.width }, (_, x) => (hasPixels(x) ? '#' : ' ')).join('');
  return columns.match(/#+/g).map((run) => run.length);
}

describe('files', () => {
  it('skips blank lines of pasted CRLF text', () => {
    expect(listPaths(planText({ text: '\uFEFFLevel up!\r\n\r\n \t\u200B\r\nGame over\r\n' }).plan)).toEqual([
      'Title/01-level-up.png',
      'Title/02-game-over.png',
    ]);
  });

  it('gives duplicate, path-like and emoji-only lines unique safe names', () => {
    expect(listPaths(planText({ text: 'Go\nGo\n../x\n😀\n❤️' }).plan)).toEqual(
      ['01-go', '02-go', '03-x', '04-text', '05-text'].map((name) => `Title/${name}.png`),
    );
  });

  it('writes a directory for each row of a custom template', () => {
    const sizes = ['small', 'large'].map((name) => ({ filename: `${name}.png`, widthPx: 400, heightPx: 200 }));
    const template = createCustomTemplate({ kitType: 'text', sizes });

    const { plan } = planText({ text: 'Go', templateId: template.id }, [template]);

    expect(listPaths(plan)).toEqual(['Custom/small/01-go.png', 'Custom/large/01-go.png']);
  });

  it('has the template’s size and an alpha channel without cropping', async () => {
    expect(await renderText({ text: 'Go' })).toMatchObject({ width: 1600, height: 600, colorType: 6 });
  });

  it.each([
    ['501 lines', 'a\n'.repeat(501), /limit is 500/],
    ['201 characters', `ok\n${'a'.repeat(201)}`, /“a+…a+” .* 200 characters/],
  ])('names the limit for %s', (_, text, expected) => {
    expect(planText({ text }).blockedReason).toMatch(expected);
  });
});

describe('fit', () => {
  it('crops overhanging glyphs, stroke and shadow as an oversized canvas does', async () => {
    const job = {
      ...DEFAULT_TEXT_JOB,
      text: 'Åfjgy',
      fontId: 'pacifico',
      fontSize: 200,
      strokeWidth: 20,
      shadowBlur: 30,
      shadowDx: -40,
      shadowDy: 40,
      cropToOpaque: true,
    };
    const oversizedScene = createLineScene(styleLine(job.text, job, measureText), { width: 2000, height: 2000 });
    const { width, height, count } = (
      await pipeline.renderRequest({ scene: oversizedScene, hasAlpha: true })
    ).measure();

    const image = await renderText(job);

    expect([image.width, image.height, image.measure().count]).toEqual([width, height, count]);
  });

  it.each(Object.keys(TEXT_PRESETS))(
    'scales a long line in the %s preset to stay off every edge',
    async (presetName) => {
      const job = textJobSchema.parse({
        ...DEFAULT_TEXT_JOB,
        ...TEXT_PRESETS[presetName],
        text: 'jumpy Ångström stuff',
        templateId: 'text-label',
      });

      const { left, top, right, bottom } = (await renderText(job)).measure();

      expect(Math.min(left, top, 799 - right, 299 - bottom)).toBeGreaterThan(0);
      expect(right - left).toBeGreaterThan(760);
    },
  );

  it('names only the lines that are scaled down', () => {
    const { plan } = planText({ text: 'Go\nA line that is far too wide' });

    expect(findCheck(plan, 'scaledDown').message).toBe('“A line that is far too wide” is scaled down to fit.');
  });
});

describe('shaping', () => {
  it('names the characters that no font covers', () => {
    expect(findCheck(planText({ text: 'Hi 你好 😀' }).plan, 'missingGlyphs').message).toMatch('你, 好 and 😀');
  });

  it('falls back to a bundled font for other scripts', () => {
    expect(findCheck(planText({ text: 'Ǻ Привет שלום مرحبا' }).plan, 'missingGlyphs')).toBeUndefined();
  });

  it('joins Arabic letters and puts the digits, in order, to their left', async () => {
    const digitWidths = listGlyphRunWidths(await renderText({ ...PLAIN_STYLE, fontId: 'rubik', text: '123' }));

    const widths = listGlyphRunWidths(await renderText({ ...PLAIN_STYLE, fontId: 'rubik', text: 'مرحبا 123' }));

    expect(getMaxDifference(widths, digitWidths)).toBeLessThanOrEqual(1);
    expect(widths.length).toBeLessThanOrEqual(5);
  });

  it('kerns a pair so that its glyphs overlap in columns', async () => {
    expect(listGlyphRunWidths(await renderText({ ...PLAIN_STYLE, text: 'AV' }))).toHaveLength(1);
  });
});

describe('style', () => {
  const STROKE = { strokeWidth: 20, strokeColor: '#0000FF' };

  it('draws the stroke behind the fill', async () => {
    const isFill = (red, g, b, alpha) => red === 255 && alpha === 255;
    const plain = await renderText({ ...PLAIN_STYLE, text: 'H' });

    const stroked = await renderText({ ...PLAIN_STYLE, ...STROKE, text: 'H' });

    expect(stroked.measure(isFill).count).toBe(plain.measure(isFill).count);
    expect(Math.abs(stroked.width - plain.width - 40)).toBeLessThanOrEqual(1);
  });

  it('rounds the stroke’s joins', async () => {
    const image = await renderText({ ...PLAIN_STYLE, ...STROKE, text: 'H' });

    expect([image.getPixel(3, 3)[3], image.getPixel(9, 9)[3]]).toEqual([0, 255]);
  });

  it('runs the gradient from the top of the glyphs to their bottom', async () => {
    const image = await renderText({ ...PLAIN_STYLE, fillEndColor: '#0000FF', text: 'I' });

    expect(Math.min(image.getPixel(5, 2)[0], image.getPixel(5, image.height - 3)[2])).toBeGreaterThan(220);
  });
});
