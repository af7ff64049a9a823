import { uniqBy } from 'es-toolkit';

import { joinPath, PathAllocator, removeExtension, sanitizeName } from '@/formats/file-names';

import type { SizeSpec, Template } from '../template';

/** Returns the templates of `templateIds` in list order, without missing, empty and slot-conflicting ones. */
export function resolveTemplates(templateIds: string[], templates: Template[]): Template[] {
  const usableTemplates = templates.filter(
    (template) => templateIds.includes(template.id) && template.sizes.length > 0,
  );
  return uniqBy(usableTemplates, (template) => template.slotGroup ?? template.id);
}

/** Returns the ids that are selected after a tap on `template`. */
export function toggleTemplate(selectedTemplates: Template[], template: Template): string[] {
  const otherTemplates = selectedTemplates.filter(({ id }) => id !== template.id);
  if (otherTemplates.length < selectedTemplates.length) return otherTemplates.map(({ id }) => id);

  const compatibleTemplates = otherTemplates.filter(({ slotGroup }) => !slotGroup || slotGroup !== template.slotGroup);
  return [...compatibleTemplates, template].map(({ id }) => id);
}

export interface PlacedTemplate {
  template: Template;
  /** Directory in the zip. */
  directory: string;
}

/** Gives each template its zip directory. Only built-in templates that name the same one share a directory. */
export function assignDirectories(templates: Template[], reservedNames: string[] = []): PlacedTemplate[] {
  const allocator = new PathAllocator([...reservedNames, ...templates.flatMap((template) => template.directory ?? [])]);
  return templates.map((template) => ({
    template,
    directory: template.directory ?? allocator.allocatePath(sanitizeName(template.name) || 'Template'),
  }));
}

/** For kits that write many files per row. A template with several rows gets a subdirectory for each. */
export function assignRowDirectories({
  template: { sizes },
  directory,
}: PlacedTemplate): { size: SizeSpec; directory: string }[] {
  const allocator = new PathAllocator();
  const allocateName = (size: SizeSpec): string =>
    allocator.allocatePath(sanitizeName(removeExtension(size.filename)) || 'size');
  return sizes.map((size) => ({
    size,
    directory: sizes.length > 1 ? joinPath(directory, allocateName(size)) : directory,
  }));
}
