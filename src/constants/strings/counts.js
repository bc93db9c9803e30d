/** @type {(count: number, noun: string) => string} For example `1 day` or `3 days`. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
