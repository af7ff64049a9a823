import { create } from 'zustand';

import type { SizeSpec } from '../template';

/** In memory only; it is not the system clipboard. */
export const useSizeClipboard = create<{ sizes: SizeSpec[] }>(() => ({ sizes: [] }));
