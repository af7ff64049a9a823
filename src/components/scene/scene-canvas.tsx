import { Canvas, Picture } from '@shopify/react-native-skia';
import { noop } from 'es-toolkit';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useStableValue } from '@/hooks/use-stable-value';
import type { Size } from '@/rendering/geometry';
import type { SceneRecorder } from '@/rendering/image-renderer';
import type { ImageReference, Scene } from '@/rendering/scene';
import { listImages } from '@/rendering/scene-images';
import { useServices } from '@/services/services-context';

/** Returns null until the preview copies of `images` are decoded. */
function useSceneRecorder(images: ImageReference[]): SceneRecorder | null {
  const { imageRenderer } = useServices();
  const [opened, setOpened] = useState<{ images: ImageReference[]; recorder: SceneRecorder } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    // An unreadable source leaves the canvas empty; the editor's banner names it.
    const opening = imageRenderer.openRecorder(images).catch(noop);
    void opening.then((recorder) => recorder && isCurrent && setOpened({ images, recorder }));
    return () => {
      isCurrent = false;
      void opening.then((recorder) => recorder?.dispose());
    };
  }, [imageRenderer, images]);

  return opened?.images === images ? opened.recorder : null;
}

interface SceneCanvasProps {
  scene: Scene;
  size: Size;
  label: string;
}

/** Redraws on every change of `scene`. Each canvas is a native GPU view, so a screen has at most one. */
export function SceneCanvas({ scene, size: { width, height }, label }: SceneCanvasProps): ReactElement {
  const recorder = useSceneRecorder(useStableValue(listImages(scene.layers)));
  const picture = useMemo(() => recorder?.recordPicture(scene, { width, height }), [recorder, scene, width, height]);
  useEffect(() => () => picture?.dispose(), [picture]);

  return (
    <View accessible role="img" aria-label={label} className="pointer-events-none">
      <Canvas style={{ width, height }}>{picture && <Picture picture={picture} />}</Canvas>
    </View>
  );
}
