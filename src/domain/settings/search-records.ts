const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/** Sorts in natural order, so "Engine 2" precedes "Engine 10". */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => collator.compare(getName(first), getName(second)));
}

/** Keeps the items whose text holds every word of `search`, ignoring case and accents. */
export function filterBySearch<Item>(
  items: readonly Item[],
  search: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = normalizeText(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
