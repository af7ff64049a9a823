import { joinPath, PathAllocator, removeExtension, sanitizeName } from '@/formats/file-names';

import type { SizeSpec, Template } from '../template';

export interface TemplateDestination {
  template: Template;
  /** Directory in the zip. */
  directory: string;
}

/** Gives each template its zip directory. Only built-in templates that name the same one share a directory. */
export function assignDirectories(templates: Template[], reservedNames: string[] = []): TemplateDestination[] {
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
}: TemplateDestination): { size: SizeSpec; directory: string }[] {
  const allocator = new PathAllocator();
  const allocateName = (size: SizeSpec): string =>
    allocator.allocatePath(sanitizeName(removeExtension(size.filename)) || 'size');
  return sizes.map((size) => ({
    size,
    directory: sizes.length > 1 ? joinPath(directory, allocateName(size)) : directory,
  }));
}
