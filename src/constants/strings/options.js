/** @type {(labels: Record<string, string>) => {value: string, label: string}[]} */
export function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({value, label}));
}
