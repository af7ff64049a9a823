import type { IconName } from '@/components/ui/icon';
import { formatCount, formatSize } from '@/utils/format-text';

import { PLATFORM_DETAILS } from '../platforms';
import type { Template } from '../template';

export function getTemplateIcon(template: Template): IconName {
  return template.builtIn ? PLATFORM_DETAILS[template.platform].icon : 'create-outline';
}

/** The rows of an Image Assets template are base sizes in points. */
export function getSizeUnit(template: Template): string {
  return template.kitType === 'assets' ? 'pt' : 'px';
}

export function describeSizeRange(template: Template): string {
  const [firstSize, ...otherSizes] = template.sizes;
  if (!firstSize) return 'Add a size to use it';
  if (otherSizes.length === 0) return `${formatSize(firstSize.widthPx, firstSize.heightPx)} ${getSizeUnit(template)}`;

  const sides = template.sizes.map((size) => Math.max(size.widthPx, size.heightPx));
  const [minSide, maxSide] = [Math.min(...sides), Math.max(...sides)];
  return `${minSide === maxSide ? minSide : `${minSide} to ${maxSide}`} ${getSizeUnit(template)}`;
}

/** A device class or a text canvas is known by its one size, so that size replaces the count. */
export function describeSizeCount({ builtIn, kitType, sizes }: Template): string {
  const [firstSize] = sizes;
  const isKnownByItsSize = builtIn && kitType !== 'icon' && sizes.length === 1;
  return firstSize && isKnownByItsSize
    ? formatSize(firstSize.widthPx, firstSize.heightPx)
    : formatCount(sizes.length, 'size');
}

export function describeSizes(template: Template): string {
  const range = describeSizeRange(template);
  return template.sizes.length > 1 ? `${formatCount(template.sizes.length, 'size')} · ${range}` : range;
}

export function describeTemplateCounts(templates: Template[]): string {
  const customCount = templates.filter((template) => !template.builtIn).length;
  return `${templates.length - customCount} built in · ${customCount > 0 ? `${customCount} of your own` : 'add your own'}`;
}
