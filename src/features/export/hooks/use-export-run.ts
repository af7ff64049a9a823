import { useEffect, useMemo, useRef, useState } from 'react';

import type { FileStore } from '@/services/file-store';
import { playHaptic } from '@/services/haptics';
import { useServices } from '@/services/services-context';

import { type ExportPlan, listOutputs } from '../export-plan';
import { estimateZipByteCount } from '../services/estimate-size';
import { type ExportBlock, getExportBlock } from '../services/export-limits';
import { type ExportRun, runExport } from '../services/run-export';

export interface ExportController {
  run: ExportRun;
  fileCount: number;
  estimatedByteCount: number;
  /** Why the export cannot start; null when it can. */
  block: ExportBlock | null;
  /** Reads the free space again, then exports unless that blocks it. A call during a run is ignored. */
  startExport: () => Promise<void>;
  cancelExport: () => void;
}

function readFreeByteCount(fileStore: FileStore): Promise<number | null> {
  return fileStore.getFreeByteCount().catch(() => null);
}

export function useExportRun(plan: ExportPlan): ExportController {
  const services = useServices();
  const abortControllerRef = useRef<AbortController | null>(null);
  const [run, setRun] = useState<ExportRun>({ state: 'idle' });
  const [freeByteCount, setFreeByteCount] = useState<number | null>(null);
  const outputs = useMemo(() => listOutputs(plan.groups), [plan]);
  const estimatedByteCount = useMemo(() => estimateZipByteCount(outputs), [outputs]);

  useEffect(() => {
    void readFreeByteCount(services.fileStore).then(setFreeByteCount);
    return () => abortControllerRef.current?.abort();
  }, [services]);

  async function exportIfUnblocked(signal: AbortSignal): Promise<ExportRun> {
    const currentFreeByteCount = await readFreeByteCount(services.fileStore);
    setFreeByteCount(currentFreeByteCount);
    if (getExportBlock(outputs.length, estimatedByteCount, currentFreeByteCount)) return { state: 'idle' };

    const releaseWakeLock = services.acquireWakeLock();
    return runExport(plan, { services, signal, onProgress: setRun }).finally(releaseWakeLock);
  }

  async function startExport(): Promise<void> {
    if (abortControllerRef.current) return;
    abortControllerRef.current = new AbortController();
    const result = await exportIfUnblocked(abortControllerRef.current.signal);
    abortControllerRef.current = null;
    setRun(result);
    if (result.state !== 'cancelled') playHaptic(result.state === 'done' ? 'success' : 'blocked');
  }

  return {
    run,
    fileCount: outputs.length,
    estimatedByteCount,
    block: getExportBlock(outputs.length, estimatedByteCount, freeByteCount),
    startExport,
    cancelExport: () => abortControllerRef.current?.abort(),
  };
}
