import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { PromptSheet } from '@/components/ui/prompt-sheet';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useServices } from '@/services/services-context';
import { formatCount, quoteText } from '@/utils/format-text';

import { shareTemplate } from '../services/share-template';
import { cloneTemplate } from '../services/template-edits';
import { deleteTemplate, editTemplate } from '../stores/template-store';
import { type Template, templateNameSchema } from '../template';
import { useAddTemplate } from './use-add-template';

/** Returns a function that opens a template's actions, and the sheet that is open for them. */
export function useTemplateMenu(): { openMenu: (template: Template) => void; sheet: ReactElement | null } {
  const services = useServices();
  const addTemplate = useAddTemplate();
  const { runAction } = useExclusiveAction();
  const [state, setState] = useState<{ step: 'menu' | 'rename' | 'delete'; template: Template } | null>(null);
  const closeSheet = (): void => setState(null);

  function listItems(template: Template): MenuItem[] {
    const cloneItem: MenuItem = {
      icon: 'duplicate-outline',
      label: 'Clone',
      onPress: () => addTemplate(cloneTemplate(template)),
    };
    if (template.builtIn) return [cloneItem];
    return [
      { icon: 'pencil-outline', label: 'Rename', onPress: () => setState({ step: 'rename', template }) },
      cloneItem,
      {
        icon: 'share-outline',
        label: 'Share as a file',
        onPress: () => runAction(() => shareTemplate(template, services)),
      },
      {
        icon: 'trash-outline',
        label: 'Delete',
        isDestructive: true,
        onPress: () => setState({ step: 'delete', template }),
      },
    ];
  }

  function renderSheet(): ReactElement | null {
    if (!state) return null;
    const { id, name, sizes } = state.template;
    switch (state.step) {
      case 'menu':
        return <MenuSheet title={name} items={listItems(state.template)} onClose={closeSheet} />;
      case 'rename':
        return (
          <PromptSheet
            title="Rename template"
            field={{ label: 'Name', autoCapitalize: 'sentences' }}
            initialText={name}
            schema={templateNameSchema}
            onSubmit={(newName) => editTemplate(id, (template) => ({ ...template, name: newName }))}
            onClose={closeSheet}
          />
        );
      case 'delete':
        return (
          <ConfirmSheet
            title="Delete this template?"
            message={`${quoteText(name)} and its ${formatCount(sizes.length, 'size')} will be deleted. This can’t be undone.`}
            cancelLabel="Keep it"
            confirmLabel="Delete"
            onConfirm={() => {
              closeSheet();
              deleteTemplate(id);
            }}
            onClose={closeSheet}
          />
        );
    }
  }

  return { openMenu: (template) => setState({ step: 'menu', template }), sheet: renderSheet() };
}
