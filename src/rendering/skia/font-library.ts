import { Skia, type SkTypeface, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { FALLBACK_FONT_IDS, FONT_IDS, type FontId, FONTS } from '../fonts';
import { createData } from './raster';

export type ReadAssetBytes = (moduleId: number) => Promise<Uint8Array>;

export function getFontFamilies(fontId: FontId): FontId[] {
  return [fontId, ...FALLBACK_FONT_IDS];
}

/** The bundled fonts, each registered under its id. */
export class FontLibrary {
  readonly provider: SkTypefaceFontProvider = Skia.TypefaceFontProvider.Make();
  private readonly typefaces = new Map<FontId, SkTypeface>();

  async load(readAssetBytes: ReadAssetBytes): Promise<void> {
    const unloadedIds = FONT_IDS.filter((fontId) => !this.typefaces.has(fontId));
    await Promise.all(
      unloadedIds.map(async (fontId) => {
        const bytes = await readAssetBytes(FONTS[fontId].moduleId);
        const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(createData(bytes));
        if (!typeface) throw new Error(`MakeFreeTypeFaceFromData failed: fontId=${fontId}`);
        this.provider.registerFont(typeface, fontId);
        this.typefaces.set(fontId, typeface);
      }),
    );
  }

  /** Returns whether the font or one of its bundled fallbacks has a glyph for `character`. */
  hasGlyph(fontId: FontId, character: string): boolean {
    return getFontFamilies(fontId).some((family) => this.typefaces.get(family)?.getGlyphIDs(character, 1)[0]);
  }
}
