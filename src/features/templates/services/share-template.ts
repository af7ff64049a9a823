import { showToast } from '@/components/ui/toast';
import { createSlug } from '@/formats/file-names';
import type { AppServices } from '@/services/app-services';
import { createExportDirectoryPath } from '@/services/export-directories';
import type { StorePath } from '@/services/file-store';

import { serializeTemplate } from './template-file';
import type { Template } from '../template';

export async function shareTemplate(template: Template, { fileStore, shareSheet }: AppServices): Promise<void> {
  const path: StorePath = `${createExportDirectoryPath()}/${createSlug(template.name, 'template')}.json`;
  try {
    await fileStore.writeFile(path, serializeTemplate(template));
    if (await shareSheet.isAvailable()) await shareSheet.shareFile(path, { fileType: 'json' });
    else showToast(`Sharing isn’t available. The file is at ${fileStore.getUri(path)}`);
  } catch {
    showToast('The template couldn’t be shared. Try again.');
  }
}
