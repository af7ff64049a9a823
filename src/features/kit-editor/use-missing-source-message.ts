import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';

import { type ExportPlan, listSourceImages } from '@/features/export/export-plan';
import { SOURCES_DIRECTORY } from '@/features/source-image/source-image';
import { getFilename } from '@/formats/file-names';
import { useStableValue } from '@/hooks/use-stable-value';
import { useServices } from '@/services/services-context';
import { formatList, quoteText } from '@/utils/format-text';

/** Returns a message that names the sources of `plan` whose stored files are gone, or null if there are none. */
export function useMissingSourceMessage(plan: ExportPlan | null): string | null {
  const { fileStore } = useServices();
  const isFocused = useIsFocused();
  const images = useStableValue(useMemo(() => listSourceImages(plan?.groups ?? []), [plan]));
  const [missingPaths, setMissingPaths] = useState<string[]>([]);

  useEffect(() => {
    if (!isFocused || images.length === 0) return;
    fileStore.listDirectory(SOURCES_DIRECTORY).then((filenames) => {
      const isStored = (path: string): boolean => filenames.includes(getFilename(path));
      const missingImages = images.filter((image) => !isStored(image.path) || !isStored(image.previewPath));
      setMissingPaths(missingImages.map((image) => image.path));
    }, noop);
  }, [fileStore, images, isFocused]);

  const names = images
    .filter((image) => missingPaths.includes(image.path))
    .map((image) => quoteText(image.displayName));
  if (names.length === 0) return null;
  return `Diecut no longer has its copy of ${formatList(names)}. Pick ${names.length > 1 ? 'them' : 'it'} again.`;
}
