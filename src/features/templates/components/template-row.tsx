import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Chevron, IconTile, Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { playHaptic } from '@/services/haptics';

import { describeSizes, getTemplateIcon } from '../services/template-labels';
import type { Template } from '../template';

interface TemplateRowProps {
  template: Template;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function TemplateRow({ template, onOpen, onOpenMenu }: TemplateRowProps): ReactElement {
  const { name, builtIn } = template;
  const subtitle = describeSizes(template);
  const lock = (
    <>
      <Icon name="lock-closed" size={15} color="disabled" />
      <Chevron />
    </>
  );

  function handleLongPress(): void {
    playHaptic('longPress');
    onOpenMenu();
  }

  return (
    <View className="justify-center">
      <Touchable
        aria-label={`${name}, ${builtIn ? 'built in, ' : ''}${subtitle}`}
        onPress={onOpen}
        onLongPress={handleLongPress}
      >
        <Row
          title={name}
          subtitle={subtitle}
          leading={<IconTile name={getTemplateIcon(template)} />}
          trailing={builtIn ? lock : <View className="w-6" />}
        />
      </Touchable>
      {!builtIn && (
        <View className="absolute right-1">
          <IconButton icon="ellipsis-horizontal" label={`Actions for ${name}`} variant="plain" onPress={onOpenMenu} />
        </View>
      )}
    </View>
  );
}
