import type { SuggestedItem } from './mailMessage';

export interface ItemChoice extends SuggestedItem {
  isSuggested: boolean;
}

/** Lists `suggestions` first, then the rest of `items`. */
export function buildItemChoices(
  suggestions: readonly SuggestedItem[],
  items: readonly SuggestedItem[],
): ItemChoice[] {
  const otherItems = items.filter(item => !suggestions.some(({ id }) => id === item.id));
  return [
    ...suggestions.map(item => ({ ...item, isSuggested: true })),
    ...otherItems.map(item => ({ ...item, isSuggested: false })),
  ];
}

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];
}
