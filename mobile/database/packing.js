// The lists of a site copy are stored as tables, in parts. A browser gives the app about 5 million
// characters, and Android can't read a value over 2 MB.

const MAX_PART_CHARACTERS = 300_000;

/**
 * Cuts after about one row in 256, chosen by the row's own id. So adding or changing a row moves no
 * cut, and leaves the other parts as they were.
 */
export function splitRows(rows) {
  const parts = [[]];
  let size = 0;
  for (const row of rows) {
    parts.at(-1).push(row);
    size += JSON.stringify(row).length;
    if (size > MAX_PART_CHARACTERS || row.id?.endsWith('00')) {
      parts.push([]);
      size = 0;
    }
  }
  return parts.filter((part) => part.length > 0);
}

/** Names each field once, and a value that most of its rows share, such as the site's id, once too. */
export function packRows(rows) {
  const names = new Set();
  for (const row of rows) for (const name in row) names.add(name);
  const columns = [...names].map((name) => {
    const cells = rows.map((row) => row[name] ?? null);
    const values = [...new Set(cells)];
    if (values.length === 1 || values.length > cells.length / 2) {
      return { name, values: values.length === 1 ? values : cells };
    }
    const places = new Map(values.map((value, place) => [value, place]));
    return { name, values, places: cells.map((cell) => places.get(cell)) };
  });
  return { count: rows.length, columns };
}

export function unpackRows({ count, columns }) {
  return Array.from({ length: count }, (_, index) => {
    const row = {};
    for (const { name, values, places } of columns)
      row[name] = values[places?.[index] ?? index % values.length];
    return row;
  });
}
