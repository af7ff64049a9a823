import sanitizeFilename from 'sanitize-filename';

const MAX_SLUG_LENGTH = 40;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Two paths with the same key name the same file on macOS and Windows. */
export function getPathKey(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

export function joinPath(...segments: (string | undefined)[]): string {
  return segments.filter(Boolean).join('/');
}

export function getFilename(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getDirectory(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function removeExtension(filename: string): string {
  return filename.replace(/\.[a-z][a-z0-9]{1,3}$/i, '');
}

/** Returns `name` as one visible path segment that is valid on macOS, Windows and Linux. The result can be empty. */
export function sanitizeName(name: string): string {
  const visibleName = name.normalize('NFC').replace(/^[.\s]+|[.\s]+$|["″]/g, '');
  return sanitizeFilename(visibleName.replace(/^[.\s]+/, ''), { replacement: '-' });
}

export function isSafeName(name: string): boolean {
  return name !== '' && sanitizeName(name) === name.normalize('NFC');
}

/** Returns the words of `text` in lower case, joined by hyphens, or `defaultSlug` if it has none. */
export function createSlug(text: string, defaultSlug: string): string {
  const words = text.normalize('NFC').toLowerCase().replace(/['’]/g, '').match(WORD_PATTERN);
  if (!words) return defaultSlug;
  return [...words.join('-')].slice(0, MAX_SLUG_LENGTH).join('').replace(/-$/, '');
}

/** Returns the one-based position of `index`, padded so that all `count` names sort in order. */
export function formatSequenceNumber(index: number, count: number): string {
  return String(index + 1).padStart(Math.max(2, String(count).length), '0');
}

/** Issues paths that differ, case-insensitively, from the reserved ones and from each other. */
export class PathAllocator {
  private readonly usedKeys: Set<string>;

  constructor(reservedPaths: string[] = []) {
    this.usedKeys = new Set(reservedPaths.map(getPathKey));
  }

  /** Appends -1, -2 and so on to `stem` while the path is in use. */
  allocatePath(stem: string, extension = ''): string {
    let path = `${stem}${extension}`;
    for (let suffix = 1; this.usedKeys.has(getPathKey(path)); suffix++) path = `${stem}-${suffix}${extension}`;
    this.usedKeys.add(getPathKey(path));
    return path;
  }
}
