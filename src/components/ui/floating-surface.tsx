import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** The background of a floating control: glass on iOS 26, blur on earlier iOS, and a solid surface elsewhere. */
export function FloatingSurface({ radius }: { radius: number }): ReactElement {
  if (Platform.OS !== 'ios')
    return <View className="absolute inset-0 rounded-full border border-separator bg-floating" />;

  const style = [StyleSheet.absoluteFill, { borderRadius: radius }];
  return isLiquidGlassAvailable() ? (
    <GlassView style={style} />
  ) : (
    <BlurView tint="systemMaterial" intensity={100} style={style} />
  );
}
