import { useState } from 'react';

import type { BannerContent } from '@/components/ui/banner';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { playHaptic } from '@/services/haptics';
import { useServices } from '@/services/services-context';
import { getUserMessage, UserFacingError } from '@/utils/user-facing-error';

import { useAddTemplate } from './use-add-template';
import { MAX_TEMPLATE_FILE_BYTE_COUNT, parseTemplate } from '../services/template-file';

export function useTemplateImport(): { startImport: () => void; banners: BannerContent[] } {
  const { filePicker } = useServices();
  const addTemplate = useAddTemplate();
  const { runAction } = useExclusiveAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function importTemplate(): Promise<void> {
    setErrorMessage(null);
    try {
      // Android providers often report a JSON file as application/octet-stream.
      const [file] = await filePicker.pickFiles({ allowsMultiple: false, mimeType: '*/*' });
      if (!file) return;
      if (file.byteCount > MAX_TEMPLATE_FILE_BYTE_COUNT)
        throw new UserFacingError('This file is over 1 MB, so it is not a Diecut template.');
      addTemplate(parseTemplate(await file.readBytes()));
    } catch (error) {
      playHaptic('blocked');
      setErrorMessage(getUserMessage(error, 'This file couldn’t be read. Try picking it again.'));
    }
  }

  return {
    startImport: () => void runAction(importTemplate),
    banners: errorMessage ? [{ status: 'error', message: errorMessage, onDismiss: () => setErrorMessage(null) }] : [],
  };
}
