import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';

import type { KitType } from '../kit-type';
import { describeSizeCount, getTemplateIcon } from '../services/template-labels';
import { resolveTemplates } from '../services/template-selection';
import { useTemplates } from '../stores/template-store';
import type { Template } from '../template';
import { TemplateSheet } from './template-sheet';

const SHEET_TITLE = 'Choose a template';

interface SingleTemplateCardProps {
  kitType: KitType;
  templateId: string;
  onChange: (templateId: string) => void;
}

export function SingleTemplateCard({ kitType, templateId, onChange }: SingleTemplateCardProps): ReactElement {
  const selectedTemplates = resolveTemplates([templateId], useTemplates());
  const [template] = selectedTemplates;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTemplate({ id }: Template): void {
    setIsSheetOpen(false);
    onChange(id);
  }

  return (
    <ListCard>
      <LinkRow
        icon={template ? getTemplateIcon(template) : 'add'}
        title={template?.name ?? SHEET_TITLE}
        subtitle={template && `Template · ${describeSizeCount(template)}`}
        accessibilityLabel={template ? `Template: ${template.name}` : SHEET_TITLE}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TemplateSheet
          title={SHEET_TITLE}
          kitType={kitType}
          role="radio"
          selectedTemplates={selectedTemplates}
          onSelect={selectTemplate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ListCard>
  );
}
