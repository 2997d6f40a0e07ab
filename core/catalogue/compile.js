// Turns the YAML source into the catalogue. docs/catalogue-editing.md explains the format.
import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { cite, splitClauses } from './citations.js';

const KINDS = ['pre_use', 'monthly'];
const READING = /^= (?<unit>\D+?)(?: (?<min>\d+(?:\.\d+)?)?\.\.(?<max>\d+(?:\.\d+)?)?)?$/;

const fieldsOf = (line) => line.split('|').map((field) => field.trim());
const namesOf = (list) => list.split(',').map((name) => name.trim());

function within(place, work) {
  try {
    return work();
  } catch (error) {
    throw new Error(`${place}: ${error.message}`, { cause: error });
  }
}

function parseReading(field) {
  if (!READING.test(field)) throw new Error(`"${field}" is not a reading such as "= mm" or "= mm 0..5".`);
  const { unit, min, max } = READING.exec(field).groups;
  return { answer: 'number', unit, ...(min && { min: Number(min) }), ...(max && { max: Number(max) }) };
}

function parseItem(markedKey, line) {
  const [text, hint, ...extras] = fieldsOf(line);
  if (!hint) throw new Error(`"${markedKey}" needs a text and a hint, with | between them.`);
  const reading = extras.find((field) => field.startsWith('='));
  return {
    key: markedKey.replace(/!$/, ''),
    text,
    hint,
    ...(reading ? parseReading(reading) : { answer: 'okng' }),
    ...(markedKey.endsWith('!') && { critical: true }),
    clauses: extras.filter((field) => field !== reading).flatMap(splitClauses),
  };
}

/** An entry is an item of its own, or a line that names shared items and groups and adds clauses to them. */
function expand(entry, shared) {
  if (typeof entry !== 'string') return Object.entries(entry).map(([key, line]) => parseItem(key, line));
  const [names, ...added] = fieldsOf(entry);
  return namesOf(names)
    .flatMap((name) => {
      const key = [name, `${name}!`].find((candidate) => Object.hasOwn(shared, candidate));
      if (!key) throw new Error(`no shared item or group is called "${name}".`);
      const found = shared[key];
      return Array.isArray(found) ? found.flatMap((inner) => expand(inner, shared)) : parseItem(key, found);
    })
    .map((item) => ({ ...item, clauses: [...item.clauses, ...added.flatMap(splitClauses)] }));
}

function compileList(entries, kind, shared, duties) {
  const items = entries.flatMap((entry) => expand(entry, shared));
  return items.map(({ key, clauses, ...content }, index) => {
    if (items.findIndex((item) => item.key === key) < index) throw new Error(`"${key}" is listed twice.`);
    const source = cite(clauses, duties[kind].flatMap(splitClauses));
    return { key, kind, order: index + 1, ...content, ...(source && { source }) };
  });
}

export function compileFamily({ family, shared, types }, common, duties) {
  return Object.entries(types).map(([key, type]) => ({
    key,
    name: type.name,
    category: type.category,
    family,
    aliases: namesOf(type.aliases),
    items: KINDS.flatMap((kind) =>
      within(`${key}, ${kind}`, () => compileList(type[kind], kind, { ...common, ...shared }, duties)),
    ),
  }));
}

export function compileCatalogue() {
  const source = new URL('source/', import.meta.url);
  const read = (path) => within(path, () => parse(readFileSync(new URL(path, source), 'utf8')));
  const [common, duties] = [read('common.yaml'), read('duties.yaml')];
  return readdirSync(new URL('families/', source))
    .filter((file) => file.endsWith('.yaml'))
    .sort()
    .flatMap((file) => compileFamily(read(`families/${file}`), common, duties));
}
