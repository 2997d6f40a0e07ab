/** One item a line, so that a change of wording is a one-line difference. */
function catalogueJson(types) {
  const typeJson = ({ items, ...type }) =>
    `${JSON.stringify(type).slice(0, -1)},"items":[\n${items.map((item) => `  ${JSON.stringify(item)}`).join(',\n')}\n]}`;
  return `[\n${types.map(typeJson).join(',\n')}\n]\n`;
}

function typesPage(types) {
  const count = (type, kind) => type.items.filter((item) => item.kind === kind).length;
  const row = (type) =>
    `| ${type.name} | ${type.category} | ${count(type, 'pre_use')} | ${count(type, 'monthly')} | ${type.aliases.join(', ')} |`;
  const families = [...new Set(types.map((type) => type.family))];
  const section = (family) => [
    `## ${family}`,
    '',
    '<!-- prettier-ignore -->',
    '| Type | Category | Pre-use items | Monthly items | Also found as |',
    '| --- | --- | --: | --: | --- |',
    ...types.filter((type) => type.family === family).map(row),
    '',
  ];
  const items = types.flatMap((type) => type.items);
  return [
    '# Built-in equipment types',
    '',
    `${types.length} types in ${families.length} families, with ${items.length} checklist items. \`npm run catalogue\` writes this page.`,
    'Read [the limits of the catalogue](catalogue.md) before relying on a checklist.',
    '',
    ...families.flatMap(section),
  ].join('\n');
}

/** The generated files, as pairs of location and content. */
export const outputsOf = (types) => [
  [new URL('catalogue.json', import.meta.url), catalogueJson(types)],
  [new URL('../../docs/catalogue-types.md', import.meta.url), typesPage(types)],
];
