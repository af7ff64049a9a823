import { KIT_TITLES, KIT_TYPES } from '../kit-type';
import type { Template } from '../template';

interface TemplateSection {
  title: string;
  data: Template[];
}

/** The iOS keyboard types curly quotation marks, and device names have straight ones. */
function normalizeText(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/[“”″]/g, '"').replace('×', 'x');
}

function getSearchText({ name, kitType, description = '', sizes }: Template): string {
  return normalizeText(
    [name, KIT_TITLES[kitType], description, ...sizes.map((size) => `${size.widthPx}x${size.heightPx}`)].join(' '),
  );
}

/** Groups by kit the templates whose name, kit, description or sizes contain every word of `query`. */
export function searchTemplates(templates: Template[], query: string): TemplateSection[] {
  const words = normalizeText(query).split(/\s+/);
  const matches = templates.filter((template) => {
    const searchText = getSearchText(template);
    return words.every((word) => searchText.includes(word));
  });
  const sections = KIT_TYPES.map((kitType) => ({
    title: KIT_TITLES[kitType],
    data: matches.filter((template) => template.kitType === kitType),
  }));
  return sections.filter((section) => section.data.length > 0);
}
