import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { CONTINUOUS_CORNERS } from './styles';
import { Text, type TextTone, type TextVariant } from './text';
import { Touchable } from './touchable';

export function IconTile({ name, color }: { name: IconName; color?: ColorName }): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-thumbnail bg-control" style={CONTINUOUS_CORNERS}>
      <Icon name={name} color={color} />
    </View>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" size={18} color="disabled" />;
}

interface RowProps {
  title: string;
  subtitle?: string;
  titleTone?: TextTone;
  titleVariant?: TextVariant;
  subtitleVariant?: TextVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, titleTone, titleVariant = 'label', subtitleVariant = 'caption', leading, trailing } = props;
  return (
    <View className="min-h-[62px] flex-row items-center gap-3 px-4 py-2.5">
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant={titleVariant} tone={titleTone} numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        {subtitle ? (
          <Text variant={subtitleVariant} tone="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function LinkRow({ icon, title, subtitle, accessibilityLabel = title, onPress }: LinkRowProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} accessibilityHint={subtitle} onPress={onPress} className="py-0.5">
      <Row title={title} subtitle={subtitle} leading={<IconTile name={icon} />} trailing={<Chevron />} />
    </Touchable>
  );
}
