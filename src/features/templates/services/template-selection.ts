import { uniqBy } from 'es-toolkit';

import type { Template } from '../template';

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
