import MiniSearch from 'minisearch';
import { searchWords, termsOf } from './searchWords.js';

const MAX_QUERY_CHARACTERS = 200;
const ACCESSORIES = /\s(?:with|c\/w|w\/|for|to suit|incl?\.?)\s/i;
const WEIGHT = { name: 1.01, alias: 1, family: 0.5 };
// One or two letters at the end are as often an abbreviation of something else as an unfinished word.
const QUALITY = { exact: 1, typo: 0.8, prefix: 0.5, shortPrefix: 0.25 };
// Enough to tell a "crane truck" from a "truck crane", and no more.
const SAME_ORDER = 1.02;
// Results far weaker than the best share only a side word with the query.
const WEAKEST_SHOWN = 0.35;

const sum = (values) => values.reduce((total, value) => total + value, 0);

const phraseOf = (words) => ` ${words.join(' ')} `;

const swapsOf = (word) =>
  [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

function namesOf(type) {
  const name = (text, weight) => {
    const words = searchWords(text ?? '');
    return { type, weight, phrase: phraseOf(words), length: words.length, terms: termsOf(words) };
  };
  return [
    name(type.name, WEIGHT.name),
    // Where two types share another name, the one that lists it earlier has the better claim.
    ...(type.aliases ?? []).map((alias, at) => name(alias, WEIGHT.alias - at / 2000)),
    name(type.family, WEIGHT.family),
  ];
}

/** The index's hits for one term. Typos are tried only when the term, as typed, finds nothing. */
function lookUp(index, term, { isWord, isLast }) {
  const prefix = isWord && !/^\d/.test(term) && (isLast || term.length > 2);
  const hits = index.search(term, { prefix });
  if (hits.length > 0 || !isWord || term.length < 4 || /\d/.test(term)) {
    const partial = term.length > 2 ? QUALITY.prefix : QUALITY.shortPrefix;
    return hits.map((hit) => ({ ...hit, quality: hit.terms.includes(term) ? QUALITY.exact : partial }));
  }
  const fuzzy = Math.min(2, Math.floor((term.length - 2) / 3));
  // Few typos change the first letter, and allowing it turns many unrelated words into matches.
  return [...index.search(term, { fuzzy }), ...index.search(swapsOf(term).join(' '))]
    .filter((hit) => hit.terms.some((found) => found[0] === term[0]))
    .map((hit) => ({ ...hit, quality: QUALITY.typo }));
}

/** For each name that the words touch: how well it answers each word, and which of its own words were used. */
function matchNames(index, names, words) {
  const matches = new Map();
  for (const { term, covers } of termsOf(words)) {
    const place = { isWord: covers.length === 1, isLast: covers[0] === words.length - 1 };
    for (const { id, terms, quality } of lookUp(index, term, place)) {
      if (!matches.has(id)) matches.set(id, { ...names[id], answers: words.map(() => 0), used: new Set() });
      const match = matches.get(id);
      for (const at of covers) match.answers[at] = Math.max(match.answers[at], quality);
      const found = match.terms.filter((own) => terms.includes(own.term));
      const closest = found.find((own) => own.term === term) ?? found[0];
      for (const at of closest.covers) match.used.add(at);
    }
  }
  const typed = phraseOf(words);
  return [...matches.values()].map((match) =>
    typed.includes(match.phrase) ? { ...match, weight: match.weight * SAME_ORDER } : match,
  );
}

/**
 * Plant lists add makes and sizes to a name, so a name that is wholly in the query counts far more than
 * one that merely shares words with it. The type's other names earn a little for the remaining words.
 */
function scoreType(matches) {
  // In "excavator breaker" the later word is the thing itself.
  const worth = (answers) => sum(answers.map((quality, at) => quality * (1 + at / 50)));
  const answered = worth(matches[0].answers.map((_, at) => Math.max(...matches.map((m) => m.answers[at]))));
  const scoreName = ({ answers, used, length, weight }) =>
    weight * (worth(answers) * (0.4 + 0.6 * (used.size / length) ** 2) + 0.3 * (answered - worth(answers)));
  return Math.max(...matches.map(scoreName));
}

/** Gives a function from what someone typed to the matching types, best first. A blank query gives all. */
export function createTypeSearch(types) {
  const names = types.flatMap(namesOf);
  const index = new MiniSearch({ fields: ['text'], tokenize: (text) => text.split(' ') });
  index.addAll(names.map(({ terms }, id) => ({ id, text: terms.map(({ term }) => term).join(' ') })));

  function rank(text) {
    const byType = new Map(types.map((type) => [type, []]));
    for (const match of matchNames(index, names, searchWords(text))) byType.get(match.type).push(match);
    const ranked = [...byType]
      .filter(([, matches]) => matches.length > 0)
      .map(([type, matches], position) => ({ type, position, score: scoreType(matches) }))
      .sort((a, b) => b.score - a.score || a.position - b.position);
    return ranked.filter(({ score }) => score >= ranked[0].score * WEAKEST_SHOWN).map(({ type }) => type);
  }

  return (query) => {
    const text = query.trim().slice(0, MAX_QUERY_CHARACTERS);
    if (!text) return types;
    // "Excavator with quick hitch" is an excavator first, and each part's best comes before any weaker match.
    const parts = text.split(ACCESSORIES).map(rank);
    return [...new Set([...parts.flatMap((part) => part.slice(0, 1)), ...parts.flat()])];
  };
}
