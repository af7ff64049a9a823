import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { PromptSheet } from '@/components/ui/prompt-sheet';
import { FieldLabel } from '@/components/ui/text-field';

import { KIT_TITLES, KIT_TYPES, type KitType } from '../kit-type';
import { createTemplate } from '../services/template-edits';
import { type Template, templateNameSchema } from '../template';

interface NewTemplateSheetProps {
  onCreate: (template: Template) => void;
  onClose: () => void;
}

export function NewTemplateSheet({ onCreate, onClose }: NewTemplateSheetProps): ReactElement {
  const [kitType, setKitType] = useState<KitType>('icon');
  return (
    <PromptSheet
      title="New template"
      field={{ label: 'Name', autoCapitalize: 'sentences' }}
      initialText=""
      schema={templateNameSchema}
      submitLabel="Create"
      onSubmit={(name) => onCreate(createTemplate({ name, kitType, platform: 'custom', sizes: [] }))}
      onClose={onClose}
    >
      <View className="gap-2">
        <FieldLabel label="Kit" />
        <View role="radiogroup" aria-label="Kit" className="flex-row flex-wrap gap-2">
          {KIT_TYPES.map((type) => (
            <Chip key={type} label={KIT_TITLES[type]} isSelected={type === kitType} onSelect={() => setKitType(type)} />
          ))}
        </View>
      </View>
    </PromptSheet>
  );
}
