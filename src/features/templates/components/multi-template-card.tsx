import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, CHIP_HIT_SLOP } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';

import type { KitType } from '../kit-type';
import { TemplateSheet } from './template-sheet';
import { resolveTemplates, toggleTemplate } from '../services/template-selection';
import { useTemplates } from '../stores/template-store';

interface MultiTemplateCardProps {
  kitType: KitType;
  title: 'Templates' | 'Devices';
  templateIds: string[];
  onChange: (templateIds: string[]) => void;
}

export function MultiTemplateCard({ kitType, title, templateIds, onChange }: MultiTemplateCardProps): ReactElement {
  const selectedTemplates = resolveTemplates(templateIds, useTemplates());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetTitle = `Choose ${title.toLowerCase()}`;

  return (
    <Card title={title}>
      <View className="flex-row flex-wrap gap-2">
        {selectedTemplates.map(({ id, name, sizes }) => (
          <Chip
            key={id}
            role="button"
            label={name}
            detail={sizes.length > 1 ? sizes.length : undefined}
            isSelected
            onSelect={() => setIsSheetOpen(true)}
          />
        ))}
        <Touchable
          aria-label={sheetTitle}
          hitSlop={CHIP_HIT_SLOP}
          onPress={() => setIsSheetOpen(true)}
          className="min-h-9 w-touch items-center justify-center rounded-full bg-control"
        >
          <Icon name="add" />
        </Touchable>
      </View>
      {isSheetOpen && (
        <TemplateSheet
          title={sheetTitle}
          kitType={kitType}
          role="checkbox"
          selectedTemplates={selectedTemplates}
          onSelect={(template) => onChange(toggleTemplate(selectedTemplates, template))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
