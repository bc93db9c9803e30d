/**
 * Remembers the last result for each record, and returns it again while the
 * other arguments are identical. Records are immutable, so an edit is a new key.
 * @template {(record: object, ...rest: any[]) => any} F
 * @param {F} compute A pure function.
 * @returns {F}
 */
export function memoizeByRecord(compute) {
  const lastCalls = new WeakMap();
  return (record, ...rest) => {
    const lastCall = lastCalls.get(record);
    if (
      lastCall?.rest.length === rest.length &&
      rest.every((value, index) => value === lastCall.rest[index])
    ) {
      return lastCall.result;
    }
    const result = compute(record, ...rest);
    lastCalls.set(record, {rest, result});
    return result;
  };
}
