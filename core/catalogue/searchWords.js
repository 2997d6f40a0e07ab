const FILLERS = new Set(['and', 'or', 'with', 'for', 'of', 'the']);

// Names and queries pass through the same rules, so a result need only be consistent, not good English.
const SAME_WORD = [
  [/ies$/, 'y'],
  [/(ss|sh|ch|x)es$/, '$1'],
  [/(..[^s])s$/, '$1'],
  [/([iy])z(e|ing)/, '$1s$2'],
  [/^(mit|fib|sab|met|cent)er$/, '$1re'],
  [/^tire/, 'tyre'],
  [/^curb/, 'kerb'],
  [/^color/, 'colour'],
  [/eling$/, 'elling'],
];

/** The words of a name or query, without case, accents, punctuation, plurals or US spellings. */
export const searchWords = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'\u2019]/g, '')
    // A model number may be run on to its name, as in "CAT4" or "Hiab144".
    .replace(/([a-z]{3})(\d)/g, '$1 $2')
    .split(/[^a-z0-9\u00c0-\u1fff\u3040-\uffff]+/)
    .filter((word) => word && !FILLERS.has(word))
    .map((word) => SAME_WORD.reduce((result, [pattern, to]) => result.replace(pattern, to), word));

/** Each word and each joined pair, with the positions they cover, so "chain saw" meets "chainsaw". */
export const termsOf = (words) => [
  ...words.map((term, at) => ({ term, covers: [at] })),
  ...words.slice(1).map((word, at) => ({ term: words[at] + word, covers: [at, at + 1] })),
];
