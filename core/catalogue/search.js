import MiniSearch from 'minisearch';

const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .map((word) => word.replace(/s$/, ''));

/** Gives a function from what someone typed to the matching types, best first. */
export function createTypeSearch(types) {
  const names = types.flatMap((type) => [type.name, ...type.aliases].map((text) => ({ type, text })));
  const index = new MiniSearch({ fields: ['text'], tokenize: wordsOf });
  index.addAll(names.map(({ text }, id) => ({ id, text })));
  return (query) => {
    if (!query.trim()) return types;
    const hits = index.search(query, { prefix: true, fuzzy: (word) => (word.length > 4 ? 1 : 0) });
    return [...new Set(hits.map((hit) => names[hit.id].type))];
  };
}
