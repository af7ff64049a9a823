import { unionBy } from 'es-toolkit';
import { useMemo } from 'react';
import { z } from 'zod';

import { createPersistedStore } from '@/services/storage/persisted-store';
import { removeItem } from '@/utils/lists';

import { BUILT_IN_TEMPLATES } from '../built-in-templates';
import { type Template, templateSchema } from '../template';

export const customTemplateStore = createPersistedStore<{ templates: Template[] }>({
  key: 'templates.custom',
  label: 'templates',
  schema: z.object({ templates: z.array(templateSchema.extend({ builtIn: z.literal(false) })) }),
  defaultValue: { templates: [] },
  mergeChanges: (stored, changes) => ({
    templates: unionBy(changes.templates ?? [], stored.templates, (template) => template.id),
  }),
});

const { useValue: useCustomTemplates, update } = customTemplateStore;

/** Returns the custom templates, newest first, followed by the built-in ones. */
export function useTemplates(): Template[] {
  const customTemplates = useCustomTemplates((state) => state.templates);
  return useMemo(() => [...customTemplates, ...BUILT_IN_TEMPLATES], [customTemplates]);
}

export function addTemplate(template: Template): void {
  update({ templates: [template, ...useCustomTemplates.getState().templates] });
}

/** `edit` receives the current template, so a delayed edit such as Undo does not revert later changes. */
export function editTemplate(templateId: string, edit: (template: Template) => Template): void {
  const { templates } = useCustomTemplates.getState();
  const updatedAt = new Date().toISOString();
  update({
    templates: templates.map((template) => (template.id === templateId ? { ...edit(template), updatedAt } : template)),
  });
}

export function deleteTemplate(templateId: string): void {
  update({ templates: removeItem(useCustomTemplates.getState().templates, templateId) });
}
