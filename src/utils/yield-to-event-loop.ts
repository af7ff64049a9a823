/** Lets touches and frames run. React Native implements setImmediate as a microtask, so only a timer does this. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
