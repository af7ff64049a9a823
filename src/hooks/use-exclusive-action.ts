import { useRef, useState } from 'react';

interface ExclusiveAction {
  isPending: boolean;
  /** Runs `action` unless an earlier one is pending. The system pickers and share sheet throw on a second call. */
  runAction: (action: () => Promise<void>) => Promise<void>;
}

export function useExclusiveAction(): ExclusiveAction {
  // The ref catches a second tap that arrives before the state has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action();
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runAction };
}
