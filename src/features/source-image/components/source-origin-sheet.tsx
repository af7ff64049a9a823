import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';

import type { SourceImporter } from '../hooks/use-source-importer';

export function SourceOriginSheet({ importer }: { importer: SourceImporter }): ReactElement | null {
  const { sheetRequest: request, setSheetRequest, importFrom } = importer;
  if (!request) return null;

  const items = compact<MenuItem | undefined>([
    { icon: 'images-outline', label: 'Photos', onPress: () => importFrom('photos', request) },
    { icon: 'folder-outline', label: 'Files', onPress: () => importFrom('files', request) },
    request.samples && {
      icon: 'color-palette-outline',
      label: 'Try a sample',
      onPress: () => importFrom('sample', request),
    },
    request.onRemove && {
      icon: 'trash-outline',
      label: 'Remove image',
      isDestructive: true,
      onPress: request.onRemove,
    },
  ]);
  return <MenuSheet title={request.title} items={items} onClose={() => setSheetRequest(null)} />;
}
