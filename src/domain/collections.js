/** @type {<T>(items: T[], chunkSize: number) => T[][]} */
export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** @type {<T, K>(items: T[], getKey: (item: T) => K) => Map<K, T[]>} */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** @type {<T extends {id: string}>(records: T[], newRecords: T[]) => T[]} A new record replaces the one with its id. */
export function mergeRecords(records, newRecords) {
  if (newRecords.length === 0) {
    return records;
  }
  const newRecordsById = new Map(newRecords.map(record => [record.id, record]));
  return records
    .filter(record => !newRecordsById.has(record.id))
    .concat([...newRecordsById.values()]);
}

/** @type {<T>(items: T[], getKey: (item: T) => string | number) => T[]} Returns a copy in ascending order. */
export function sortItems(items, getKey) {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({item}) => item);
}

/** @type {<T>(records: T[], timeField?: string) => T[]} Of records with equal times, the later in records is first. */
export function sortNewestFirst(records, timeField = 'createdAt') {
  return sortItems(records, record => Date.parse(record[timeField])).reverse();
}

/**
 * Sorts items in linear time when most of them are in sortedItems, the previous result.
 * @type {<T>(sortedItems: T[], items: T[], getKey: (item: T) => string) => T[]}
 */
export function updateSortedItems(sortedItems, items, getKey) {
  const newItems = new Set(items);
  const keptItems = sortedItems.filter(item => newItems.delete(item));
  const result = [];
  let keptIndex = 0;
  const newItemsByKey = groupItems([...newItems], getKey);
  // Without a comparator, the engine compares the strings natively.
  for (const key of [...newItemsByKey.keys()].sort()) {
    while (
      keptIndex < keptItems.length &&
      getKey(keptItems[keptIndex]) <= key
    ) {
      result.push(keptItems[keptIndex++]);
    }
    result.push(...newItemsByKey.get(key));
  }
  return result.concat(keptItems.slice(keptIndex));
}
