/** @type {(name: string) => string} */
export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

/** @type {(name: string) => string} The first letters of the first and last words. */
export function getInitials(name) {
  const words = name.match(/\p{L}\S*/gu) ?? [];
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}
