import {compareStructural} from 'mobx';

/** @type {<T extends {id: string}>(records: T[], record: T) => T | undefined} */
export function findEqualRecord(records, record) {
  const candidate = records.find(({id}) => id === record.id);
  return compareStructural(candidate, record) ? candidate : undefined;
}

/**
 * The pull after a push repeats the push's records, and their buckets need no second write.
 * @type {<T extends {id: string}>(records: T[], newRecords: T[]) => boolean}
 */
export function containsRecords(records, newRecords) {
  return newRecords.every(record => findEqualRecord(records, record));
}
