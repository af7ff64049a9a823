import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useStableValue } from '@/hooks/use-stable-value';
import type { Size } from '@/rendering/geometry';
import type { Scene } from '@/rendering/scene';
import { useServices } from '@/services/services-context';

const DEBOUNCE_MS = 120;

interface SceneUri {
  /** The latest rendering; null before the first one and after a failure. */
  uri: string | null;
  hasFailed: boolean;
}

/** Renders `scene` at `sizePx`. The first rendering starts at once, and later changes are debounced. */
export function useSceneUri(scene: Scene, sizePx: Size): SceneUri {
  const { imageRenderer } = useServices();
  const [request] = useDebounce(useStableValue({ scene, sizePx }), DEBOUNCE_MS, { leading: true });
  const [result, setResult] = useState<SceneUri>({ uri: null, hasFailed: false });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    imageRenderer.renderThumbnail(request.scene, request.sizePx, signal).then(
      (uri) => !signal.aborted && setResult({ uri, hasFailed: false }),
      () => !signal.aborted && setResult({ uri: null, hasFailed: true }),
    );
    return () => controller.abort();
  }, [imageRenderer, request]);

  return result;
}
