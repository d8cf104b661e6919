interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const EMPTY_PAGE: Page<never> = { items: [], nextCursor: null };

function hasProperties<Item>(item: Item, properties: Partial<Item>): boolean {
  return Object.entries(properties).every(([name, value]) => item[name as keyof Item] === value);
}

export function updateItems<Item, Rest>(
  page: Page<Item> & Rest,
  properties: Partial<NoInfer<Item>>,
  update: (item: Item) => NoInfer<Item>,
): Page<Item> & Rest {
  const items = page.items.map((item) => (hasProperties(item, properties) ? update(item) : item));
  return { ...page, items };
}

export function removeItems<Item>(
  page: Page<Item>,
  properties: Partial<NoInfer<Item>>,
): Page<Item> {
  return { ...page, items: page.items.filter((item) => !hasProperties(item, properties)) };
}

export function appendItem<Item>(page: Page<Item>, item: NoInfer<Item>): Page<Item> {
  return { ...page, items: [...page.items, item] };
}

/** Appends `item`, unless `page` has the server's record with its id. */
export function createItem<Item extends { id: string }>(
  page: Page<Item>,
  item: NoInfer<Item>,
): Page<Item> {
  return page.items.some(({ id }) => id === item.id) ? page : appendItem(page, item);
}
