import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasOpenSheet } from '@/components/ui/open-sheet-store';
import type { Scene } from '@/rendering/scene';

import { AmbientBackdrop } from './ambient-backdrop';

export function Screen({ backdrop, children }: PropsWithChildren<{ backdrop?: Scene | null }>): ReactElement {
  const insets = useSafeAreaInsets();
  const hasOpenSheet = useHasOpenSheet();
  return (
    <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1 bg-background">
      {backdrop && <AmbientBackdrop scene={backdrop} />}
      <View className="flex-1" style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}>
        {children}
      </View>
    </View>
  );
}
