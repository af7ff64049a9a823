import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface LevelBarProps {
  /** From 0 to 1. */
  fraction: number;
  isAccented?: boolean;
  isThin?: boolean;
}

export function LevelBar({ fraction, isAccented = true, isThin }: LevelBarProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-full bg-separator ${isThin ? 'h-[3px]' : 'h-1.5'}`}>
      <View
        className={`h-full rounded-full ${isAccented ? 'bg-accent' : 'bg-primary'}`}
        style={{ width: `${clamp(fraction, 0, 1) * 100}%` }}
      />
    </View>
  );
}
