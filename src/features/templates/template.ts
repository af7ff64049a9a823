import { z } from 'zod';

import { getPathKey, isSafeName, joinPath } from '@/formats/file-names';
import type { Size } from '@/rendering/geometry';

import { KIT_TYPES } from './kit-type';

export const MAX_SIDE_PX = 8192;
export const MAX_SIZE_COUNT = 500;
export const MAX_NAME_LENGTH = 60;
/** In code points. At 4 bytes each, the name stays within the 255 bytes that file systems allow. */
export const MAX_FILENAME_LENGTH = 64;

export const SCALES = ['1x', '2x', '3x'] as const;

const PLATFORMS = [
  'ios',
  'ipados',
  'macos',
  'watchos',
  'imessage',
  'imessageHost',
  'carplay',
  'android',
  'googlePlay',
  'web',
  'windows',
  'expo',
  'custom',
] as const;

/** How a row is drawn. A row without a variant follows the kit's plain rules. */
const ICON_VARIANTS = [
  'opaque',
  'dark',
  'tinted',
  'glassLayer',
  'macRounded',
  'round',
  'adaptiveForeground',
  'adaptiveBackground',
  'monochrome',
  'notification',
  'playStore',
  'featureGraphic',
  'maskable',
] as const;
const SPLASH_VARIANTS = ['launchScreen', 'splashIcon'] as const;

/** Files other than PNGs that a built-in template adds. */
const FORMATS = [
  'appIconSet',
  'stickersIconSet',
  'iconComposer',
  'icns',
  'adaptiveIcon',
  'webIcons',
  'windowsIco',
  'expoConfig',
  'iosLaunch',
  'splashTheme',
] as const;

export const templateNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Name can have up to ${MAX_NAME_LENGTH} characters.`);

export const filenameSchema = z
  .string('Enter a filename.')
  .trim()
  .min(1, 'Enter a filename.')
  .regex(/.\.png$/i, 'Filename must end in .png.')
  .refine(
    (filename) => [...filename].length <= MAX_FILENAME_LENGTH,
    `Filename can have up to ${MAX_FILENAME_LENGTH} characters.`,
  )
  .refine(isSafeName, 'Filename can’t start with a dot, or contain / \\ : * ? " < > | or control characters.');

export function createSideSchema(label: 'Width' | 'Height'): z.ZodInt {
  const error = `${label} must be a whole number from 1 to ${MAX_SIDE_PX}.`;
  return z.int(error).min(1, error).max(MAX_SIDE_PX, error);
}

// A segment that ends in .png could collide with a file of the same name.
const directorySchema = z
  .string()
  .max(200)
  .refine(
    (path) => path.split('/').every((name) => isSafeName(name) && !/\.png$/i.test(name)),
    'Its folder name is not allowed.',
  );

const attributeSchema = z.string().trim().max(MAX_NAME_LENGTH).optional();

export const sizeSpecSchema = z.object({
  id: z.string(),
  filename: filenameSchema,
  directory: directorySchema.optional(),
  widthPx: createSideSchema('Width'),
  heightPx: createSideSchema('Height'),
  variant: z.enum([...ICON_VARIANTS, ...SPLASH_VARIANTS]).optional(),
  idiom: attributeSchema,
  /** A second idiom whose catalog slot uses the same file. */
  secondIdiom: attributeSchema,
  scale: z.enum(SCALES).optional(),
  pointSize: attributeSchema,
  role: attributeSchema,
  subtype: attributeSchema,
  catalogPlatform: attributeSchema,
  minimumSystemVersion: attributeSchema,
});

export type SizeSpec = z.infer<typeof sizeSpecSchema>;

export function getSizePath(size: Pick<SizeSpec, 'directory' | 'filename'>): string {
  return joinPath(size.directory, size.filename);
}

export function getPixelSize(size: SizeSpec): Size {
  return { width: size.widthPx, height: size.heightPx };
}

export const TOO_MANY_SIZES_MESSAGE = `A template can have up to ${MAX_SIZE_COUNT} sizes.`;

export function createSizeListSchema<Size extends z.ZodType<Omit<SizeSpec, 'id'>>>(sizeSchema: Size): z.ZodArray<Size> {
  return z
    .array(sizeSchema)
    .max(MAX_SIZE_COUNT, TOO_MANY_SIZES_MESSAGE)
    .refine(
      (sizes) => new Set(sizes.map(getSizePath).map(getPathKey)).size === sizes.length,
      'Two sizes have the same filename.',
    );
}

export const templateSchema = z.object({
  id: z.string(),
  kitType: z.enum(KIT_TYPES),
  name: templateNameSchema,
  platform: z.enum(PLATFORMS),
  builtIn: z.boolean(),
  sourceTemplateId: z.string().optional(),
  sizes: createSizeListSchema(sizeSpecSchema),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

/** The fields that only a built-in template has. A clone drops them. */
export const builtInTemplateSchema = templateSchema.extend({
  description: z.string().optional(),
  /** Directory in the zip; empty for the root. By default it is named after the template. */
  directory: z.string().optional(),
  formats: z.array(z.enum(FORMATS)).optional(),
  /** Templates with the same value fill the same catalog slots and exclude each other. */
  slotGroup: z.string().optional(),
});

export type Template = z.infer<typeof builtInTemplateSchema>;
export type Platform = Template['platform'];
export type TemplateFormat = (typeof FORMATS)[number];
export type Scale = (typeof SCALES)[number];
export type IconVariant = (typeof ICON_VARIANTS)[number];

/** Returns undefined for a plain row, and for a row that was pasted from another kit's template. */
export function getIconVariant(size: SizeSpec): IconVariant | undefined {
  return size.variant && ICON_VARIANTS.find((variant) => variant === size.variant);
}

export function hasPlatform(templates: Template[], ...platforms: Platform[]): boolean {
  return templates.some((template) => platforms.includes(template.platform));
}

export function hasVariant(templates: Template[], ...variants: SizeSpec['variant'][]): boolean {
  return templates.some((template) => template.sizes.some((size) => variants.includes(size.variant)));
}

export function hasFormat(template: Template, format: TemplateFormat): boolean {
  return template.formats?.includes(format) ?? false;
}
