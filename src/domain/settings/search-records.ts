const SORT_KEY_DIGIT_COUNT = 10;

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function buildSortKey(name: string): string {
  return normalizeText(name).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}

export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase();
}

/**
 * Sorts in natural order, so "Engine 2" precedes "Engine 10". Compares precomputed keys, because
 * on Hermes each `Intl.Collator` comparison is a call into native code.
 */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: buildSortKey(getName(item)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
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
