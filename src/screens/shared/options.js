/** Turns a table of labels by value into the options of a choice control. */
export function createOptions(labels, optionIcons = {}) {
  return Object.entries(labels).map(([value, label]) => ({
    value,
    label,
    icon: optionIcons[value],
  }));
}
