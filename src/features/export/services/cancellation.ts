import { yieldToEventLoop } from '@/utils/yield-to-event-loop';

/** Lets a tap on Cancel run, then throws if `signal` has aborted. React Native's AbortSignal has no throwIfAborted. */
export async function checkCancellation(signal: AbortSignal): Promise<void> {
  await yieldToEventLoop();
  if (signal.aborted) throw new Error('Export was aborted');
}
