import { Image } from 'expo-image';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { SceneThumbnail } from '@/components/scene/scene-thumbnail';
import { IconButton } from '@/components/ui/icon-button';
import { fitSize, roundSize, type Size } from '@/rendering/geometry';
import { createScene } from '@/rendering/layers';

import type { EncodedFile } from './use-encoded-file';

const MAX_SCALE = 8;
const BUTTON_SCALE = 3;

export function ZoomableFile({
  file,
  maxSize,
  label,
}: {
  file: EncodedFile;
  maxSize: Size;
  label: string;
}): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const size = roundSize(fitSize(file, maxSize));

  function toggleZoom(): void {
    const zoom = zoomRef.current;
    if (zoom && zoom.getState().scale > 1) zoom.reset();
    else zoom?.zoom(BUTTON_SCALE);
  }

  return (
    <>
      <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE}>
        <View style={size}>
          <SceneThumbnail scene={createScene(size, [])} maxSize={size} hasCheckerboard />
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri: file.uri }}
            cachePolicy="none"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </ResumableZoom>
      <View className="absolute bottom-3 right-4">
        <IconButton icon="search" label="Zoom in or out" onPress={toggleZoom} />
      </View>
    </>
  );
}
