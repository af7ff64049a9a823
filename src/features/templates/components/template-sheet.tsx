import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CardLabel } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Sheet, type SheetProps } from '@/components/ui/sheet';

import type { KitType } from '../kit-type';
import { PLATFORM_DETAILS } from '../platforms';
import { describeSizeCount, describeSizeRange, getTemplateIcon } from '../services/template-labels';
import { useTemplates } from '../stores/template-store';
import type { Template } from '../template';

interface TemplateSheetProps extends SheetProps {
  kitType: KitType;
  role: 'checkbox' | 'radio';
  selectedTemplates: Template[];
  onSelect: (template: Template) => void;
}

export function TemplateSheet({
  kitType,
  role,
  selectedTemplates,
  onSelect,
  ...sheetProps
}: TemplateSheetProps): ReactElement {
  const navigation = useNavigation();
  const templates = useTemplates().filter((template) => template.kitType === kitType);
  const families = groupBy(templates, (template) =>
    template.builtIn ? PLATFORM_DETAILS[template.platform].family : 'Your templates',
  );

  function openTemplates(): void {
    sheetProps.onClose();
    navigation.navigate('Templates');
  }

  return (
    <Sheet {...sheetProps}>
      {Object.entries(families).map(([family, familyTemplates]) => (
        <View key={family}>
          <CardLabel title={family} />
          {familyTemplates.map((template) => (
            <ChoiceRow
              key={template.id}
              role={role}
              icon={getTemplateIcon(template)}
              label={template.name}
              description={template.description ?? describeSizeRange(template)}
              detail={describeSizeCount(template)}
              disabled={template.sizes.length === 0}
              isSelected={selectedTemplates.includes(template)}
              onSelect={() => onSelect(template)}
            />
          ))}
        </View>
      ))}
      <View className="flex-row gap-2">
        <Button label="Edit templates" variant="filled" onPress={openTemplates} className="flex-1" />
        {role === 'checkbox' && <Button label="Done" onPress={sheetProps.onClose} className="flex-1" />}
      </View>
    </Sheet>
  );
}
