import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { noop } from 'es-toolkit';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useStableValue } from '@/hooks/use-stable-value';
import type { Size } from '@/rendering/geometry';
import type { ImageRenderer, SceneRecorder } from '@/rendering/image-renderer';
import type { ImageReference, Scene } from '@/rendering/scene';
import { listImages } from '@/rendering/scene-images';
import { useServices } from '@/services/services-context';

/** Returns null until the preview copies of `images` are decoded. */
function useSceneRecorder(imageRenderer: ImageRenderer, images: ImageReference[]): SceneRecorder | null {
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

/** Skia can draw a committed picture as late as the next frame. */
function disposeAfterNextFrame(picture: SkPicture): void {
  requestAnimationFrame(() => setTimeout(() => picture.dispose()));
}

interface SceneProps {
  scene: Scene;
  size: Size;
}

/**
 * Skia renders the children of a canvas with its own reconciler, later than their parent. The picture is recorded and
 * disposed of in that tree, so that it outlives the commit that uses it. Context does not reach that tree.
 */
function ScenePicture({
  imageRenderer,
  scene,
  size,
}: SceneProps & { imageRenderer: ImageRenderer }): ReactElement | null {
  const { width, height } = size;
  const recorder = useSceneRecorder(imageRenderer, useStableValue(listImages(scene.layers)));
  const picture = useMemo(() => recorder?.recordPicture(scene, { width, height }), [recorder, scene, width, height]);
  useEffect(() => () => picture && disposeAfterNextFrame(picture), [picture]);
  return picture ? <Picture picture={picture} /> : null;
}

/** Redraws on every change of `scene`. Each canvas is a native GPU view, so a screen has at most one. */
export function SceneCanvas({ scene, size, label }: SceneProps & { label: string }): ReactElement {
  const { imageRenderer } = useServices();
  return (
    <View accessible role="img" aria-label={label} className="pointer-events-none">
      <Canvas style={size}>
        <ScenePicture imageRenderer={imageRenderer} scene={scene} size={size} />
      </Canvas>
    </View>
  );
}
