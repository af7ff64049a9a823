import { imageMeta } from 'image-meta';
import { useEffect, useState } from 'react';

import type { PngOutput } from '@/features/export/export-plan';
import { getLongSide, type Size } from '@/rendering/geometry';
import type { ImageRenderer } from '@/rendering/image-renderer';
import { useServices } from '@/services/services-context';
import { getUserMessage } from '@/utils/user-facing-error';

/** Small files are magnified to about this size, because an image view would blur their pixels. */
const MAGNIFIED_SIDE_PX = 1280;
/** Rendering blocks JavaScript, so it waits until the screen has opened and paging has paused. */
const RENDER_DELAY_MS = 150;

export interface EncodedFile extends Size {
  uri: string;
  byteCount: number;
}

async function encodeFile(imageRenderer: ImageRenderer, output: PngOutput): Promise<EncodedFile> {
  const session = imageRenderer.openSession();
  try {
    const png = await session.renderPng(output);
    const { width, height } = imageMeta(png);
    const factor = Math.max(1, Math.floor(MAGNIFIED_SIDE_PX / getLongSide({ width, height })));
    return { width, height, byteCount: png.length, uri: imageRenderer.magnifyPng(png, factor) };
  } finally {
    session.dispose();
  }
}

/** Encodes `output` exactly as an export does. Both fields are absent while it renders. */
export function useEncodedFile(output: PngOutput): { file?: EncodedFile; errorMessage?: string } {
  const { imageRenderer } = useServices();
  const [result, setResult] = useState<{ output?: PngOutput; file?: EncodedFile; errorMessage?: string }>({});

  useEffect(() => {
    const timer = setTimeout(() => {
      encodeFile(imageRenderer, output).then(
        (file) => setResult({ output, file }),
        (error: unknown) =>
          setResult({ output, errorMessage: getUserMessage(error, 'Your phone may be low on memory.') }),
      );
    }, RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [imageRenderer, output]);

  return result.output === output ? result : {};
}
