import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

/** Floats in the top right corner of a preview panel. */
export function ChangeSourceButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View className="absolute right-2.5 top-2.5">
      <IconButton icon="images-outline" label="Change image" onPress={onPress} />
    </View>
  );
}
