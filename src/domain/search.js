// Unicode normalisation leaves these letters of Ghanaian alphabets unchanged.
const LATIN_LETTERS = {ɛ: 'e', ɔ: 'o', ŋ: 'n', ɖ: 'd', ƒ: 'f', ɣ: 'g', ʋ: 'v'};
const NON_ASCII = /[^ -~]/;
const NUMBER_QUERY = /^[\d\s+()-]+$/;
const COUNTRY_PREFIX = /^(?:\+233|00233|233(?=\d{9}))0?/;

// Records are immutable, so an edited customer is a new key.
const searchTextCache = new WeakMap();

/** @type {(text: string) => string} Lower case Latin letters without accents. */
export function normalizeSearchText(text) {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ɛɔŋɖƒɣʋ]/g, letter => LATIN_LETTERS[letter]);
}

function parseQuery(query) {
  const text = NUMBER_QUERY.test(query)
    ? query.replace(/[\s()-]/g, '').replace(COUNTRY_PREFIX, '0')
    : normalizeSearchText(query);
  return text.split(/[\s,'’-]+/).filter(Boolean);
}

/**
 * Keeps the records whose text contains every word of query, in any order.
 * @template T
 * @param {T[]} records
 * @param {string} query
 * @param {(record: T) => string} getSearchText Returns normalised text.
 * @returns {T[]} records itself when query is blank.
 */
export function searchRecords(records, query, getSearchText) {
  return parseQuery(query).reduce(
    (matches, term) =>
      matches.filter(record => getSearchText(record).includes(term)),
    records,
  );
}

/** @type {(customer: {fullName: string, phone: string, nationalId?: string}) => string} */
export function getCustomerSearchText(customer) {
  let searchText = searchTextCache.get(customer);
  if (searchText === undefined) {
    const {fullName, phone, nationalId} = customer;
    const compactId = nationalId?.toLowerCase().replaceAll('-', '') ?? '';
    searchText = `${normalizeSearchText(fullName)} ${phone} ${compactId}`;
    searchTextCache.set(customer, searchText);
  }
  return searchText;
}

/**
 * Searches by name, phone and national ID.
 * @template T
 * @type {(customers: T[], query: string) => T[]}
 */
export function searchCustomers(customers, query) {
  return searchRecords(customers, query, getCustomerSearchText);
}

/**
 * For short lists, such as products and users.
 * @template {{name: string}} T
 * @type {(records: T[], query: string) => T[]}
 */
export function searchByName(records, query) {
  return searchRecords(records, query, ({name}) => normalizeSearchText(name));
}
