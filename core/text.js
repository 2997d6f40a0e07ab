/** Counts Unicode code points, so that the phone's counter and the server's limit agree. */
export const countCharacters = (text) => [...text].length;

/** The form in which management numbers and emails are compared: no case, width or outer spaces. */
export const comparable = (text) => text.normalize('NFKC').trim().toLowerCase();

/** The form in which lists are searched, so that "mc 003" finds "MC-003" and "nguyen" finds "Nguyễn". */
export const searchable = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s\-\u2010-\u2015\u2212_./#]/g, '');

/** A key that sorts management numbers as people read them: EX-2 before EX-10. */
export const naturalSortKey = (text) =>
  comparable(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Sorts a copy by a text or number key, which is computed once for each item. */
export function sortedBy(items, keyOf) {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key > b.key) - (a.key < b.key))
    .map(({ item }) => item);
}
