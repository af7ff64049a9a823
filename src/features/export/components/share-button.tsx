import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import type { StorePath } from '@/services/file-store';
import { useServices } from '@/services/services-context';
import type { ShareOptions } from '@/services/share-sheet';

interface ShareButtonProps {
  zipPath: StorePath;
  /** Receives a message with the zip's location when it cannot be shared, and null when it was. */
  onResult: (failureMessage: string | null) => void;
}

export function ShareButton({ zipPath, onResult }: ShareButtonProps): ReactElement {
  const { shareSheet, fileStore } = useServices();
  const { isPending, runAction } = useExclusiveAction();
  const viewRef = useRef<View>(null);

  async function shareZip(): Promise<void> {
    const location = `The zip is at ${fileStore.getUri(zipPath)}`;
    const options: ShareOptions = { fileType: 'zip' };
    // The New Architecture calls back synchronously.
    viewRef.current?.measureInWindow((x, y, width, height) => {
      options.anchor = { x, y, width, height };
    });

    try {
      if (!(await shareSheet.isAvailable())) return onResult(`Sharing isn’t available on this device. ${location}`);
      await shareSheet.shareFile(zipPath, options);
      onResult(null);
    } catch {
      onResult(`The share sheet didn’t open. Try again. ${location}`);
    }
  }

  return (
    <View ref={viewRef} collapsable={false} className="flex-1">
      <Button label="Share zip" icon="share-outline" isDisabled={isPending} onPress={() => runAction(shareZip)} />
    </View>
  );
}
