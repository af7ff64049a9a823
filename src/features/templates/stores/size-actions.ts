import { showToast } from '@/components/ui/toast';
import { playHaptic } from '@/services/haptics';
import { formatCount } from '@/utils/format-text';
import { removeItem, updateItem } from '@/utils/lists';
import { UserFacingError } from '@/utils/user-facing-error';

import { type NewSize, pasteSizes } from '../services/template-edits';
import type { SizeSpec, Template } from '../template';
import { useSizeClipboard } from './size-clipboard-store';
import { editTemplate } from './template-store';

/** Shows `message` after the insertion, or the row limit if the template is full. */
function insertSizes(templateId: string, sizes: NewSize[], message: string, index?: number): void {
  try {
    editTemplate(templateId, (template) => pasteSizes(template, sizes, index));
    showToast(message);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    playHaptic('blocked');
    showToast(error.message);
  }
}

export function addSize(templateId: string, size: NewSize): void {
  insertSizes(templateId, [size], `Added ${size.filename}`);
}

export function updateSize(templateId: string, sizeId: string, changes: NewSize): void {
  editTemplate(templateId, (template) => ({ ...template, sizes: updateItem(template.sizes, sizeId, changes) }));
}

export function copySize(size: SizeSpec): void {
  useSizeClipboard.setState({ sizes: [size] });
  showToast(`Copied ${size.filename}`);
}

export function pasteClipboard(templateId: string): void {
  const { sizes } = useSizeClipboard.getState();
  insertSizes(templateId, sizes, `Pasted ${formatCount(sizes.length, 'size')} at the end of the list`);
}

export function deleteSize({ id, sizes }: Template, size: SizeSpec): void {
  editTemplate(id, (template) => ({ ...template, sizes: removeItem(template.sizes, size.id) }));
  showToast(`Deleted ${size.filename}`, () =>
    insertSizes(id, [size], `Restored ${size.filename}`, sizes.indexOf(size)),
  );
}
