import { getFilename, PathAllocator } from '@/formats/file-names';
import { createId } from '@/utils/create-id';
import { insertItems } from '@/utils/lists';
import { UserFacingError } from '@/utils/user-facing-error';

import {
  getSizePath,
  MAX_FILENAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SIZE_COUNT,
  type SizeSpec,
  type Template,
  TOO_MANY_SIZES_MESSAGE,
} from '../template';

const CLONE_SUFFIX = ' copy';
const EXTENSION_LENGTH = '.png'.length;
const MAX_SUFFIXED_STEM_LENGTH = MAX_FILENAME_LENGTH - `-${MAX_SIZE_COUNT}.png`.length;

export type NewSize = Omit<SizeSpec, 'id'>;

type TemplateContent = Pick<Template, 'kitType' | 'name' | 'platform'> & { sizes: NewSize[] };

function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('').trimEnd();
}

export function createTemplate({ kitType, name, platform, sizes }: TemplateContent): Template {
  const now = new Date().toISOString();
  const identifiedSizes = sizes.map((size) => ({ ...size, id: createId() }));
  return {
    id: createId(),
    kitType,
    name,
    platform,
    builtIn: false,
    sizes: identifiedSizes,
    createdAt: now,
    updatedAt: now,
  };
}

export function cloneTemplate(template: Template): Template {
  const name = `${truncateText(template.name, MAX_NAME_LENGTH - CLONE_SUFFIX.length)}${CLONE_SUFFIX}`;
  return { ...createTemplate({ ...template, name }), sourceTemplateId: template.id };
}

function allocateFilename(allocator: PathAllocator, { directory, filename }: NewSize): string {
  const [stem, extension] = [filename.slice(0, -EXTENSION_LENGTH), filename.slice(-EXTENSION_LENGTH)];
  const allocateStem = (name: string): string =>
    getFilename(allocator.allocatePath(getSizePath({ directory, filename: name }), extension));
  const uniqueFilename = allocateStem(stem);
  return [...uniqueFilename].length <= MAX_FILENAME_LENGTH
    ? uniqueFilename
    : allocateStem(truncateText(stem, MAX_SUFFIXED_STEM_LENGTH));
}

/** Inserts copies of `sizes` with new ids and unique paths. Throws a UserFacingError above the row limit. */
export function pasteSizes(template: Template, sizes: NewSize[], index = template.sizes.length): Template {
  if (template.sizes.length + sizes.length > MAX_SIZE_COUNT) throw new UserFacingError(TOO_MANY_SIZES_MESSAGE);

  const allocator = new PathAllocator(template.sizes.map(getSizePath));
  const copies = sizes.map((size) => ({ ...size, id: createId(), filename: allocateFilename(allocator, size) }));
  return { ...template, sizes: insertItems(template.sizes, index, copies) };
}
