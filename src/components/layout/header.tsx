import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface HeaderProps {
  title: string;
  subtitle: string;
}

/** `children` are the round buttons on the right. */
export function Header({ title, subtitle, children }: PropsWithChildren<HeaderProps>): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View className="flex-1 pl-0.5">
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1} ellipsizeMode="middle">
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
