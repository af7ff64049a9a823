// Native ParagraphBuilder and MaskFilter have no dispose(), although their types declare one.
interface SkiaObject {
  dispose?: () => void;
}

export type Track = <T extends SkiaObject>(object: T) => T;

/** Runs `action`, then disposes of each object that it passed to `track`, in reverse order. */
export function runInDisposalScope<Result>(action: (track: Track) => Result): Result {
  const objects: SkiaObject[] = [];
  try {
    return action((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    for (const object of objects.reverse()) object.dispose?.();
  }
}
