import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { Button } from '@/components/ui/button';
import { formatCount } from '@/utils/format-text';

import { ShareButton } from './share-button';
import type { ExportController } from '../hooks/use-export-run';

/** Cancel appears where Export was, so the second tap of a double tap must not count as a tap on it. */
const DOUBLE_TAP_MS = 400;

interface ExportActionsProps {
  controller: ExportController;
  onShareResult: (failureMessage: string | null) => void;
}

export function ExportActions({ controller, onShareResult }: ExportActionsProps): ReactElement {
  const { run, block, fileCount, startExport, cancelExport } = controller;
  const navigation = useNavigation();
  const startTimeRef = useRef(0);

  // Event times are compared, not the clock: rendering a file can delay the handling of the second tap.
  function handleStart({ timeStamp }: GestureResponderEvent): void {
    startTimeRef.current = timeStamp;
    void startExport();
  }

  function handleCancel({ timeStamp }: GestureResponderEvent): void {
    const isDoubleTap = timeStamp - startTimeRef.current < DOUBLE_TAP_MS;
    if (!isDoubleTap) cancelExport();
  }

  switch (run.state) {
    case 'rendering':
    case 'packaging':
      return <Button label="Cancel" variant="floating" onPress={handleCancel} className="flex-1" />;
    case 'done':
      return (
        <>
          <Button
            label="Done"
            variant="floating"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
            className="min-w-24"
          />
          <ShareButton zipPath={run.zipPath} onResult={onShareResult} />
        </>
      );
    default: {
      const isRetry = run.state === 'failed' || block?.cause === 'storage';
      const label = isRetry ? 'Try again' : `Export ${formatCount(fileCount, 'file')}`;
      return <Button label={label} isDisabled={block?.cause === 'limit'} onPress={handleStart} className="flex-1" />;
    }
  }
}
