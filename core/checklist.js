// A machine's checklist is its type's items with the machine's overrides laid over them.
// An override with no `text` only moves or hides its item, so a later catalogue can still reword it.

const contentOf = (item) => ({
  text: item.text,
  hint: item.hint ?? '',
  answer: item.answer,
  unit: item.unit ?? null,
  min: item.min ?? null,
  max: item.max ?? null,
  critical: Boolean(item.critical),
});

const hasSameContent = (a, b) => JSON.stringify(contentOf(a)) === JSON.stringify(contentOf(b));

const inOrder = (items, kind) => items.filter((item) => item.kind === kind).sort((a, b) => a.order - b.order);

/** Every item of one kind in order, hidden ones too. `built_in` marks those that come from the type. */
export function resolveItems(templateItems, overrides, kind) {
  const idOf = (override) => override.template_item_id ?? override.id;
  const unused = new Map(inOrder(overrides, kind).map((override) => [idOf(override), override]));
  const builtIn = inOrder(templateItems, kind).map((item) => {
    const override = unused.get(item.id);
    unused.delete(item.id);
    return {
      id: item.id,
      order: override?.order ?? item.order,
      ...contentOf(override?.text ? override : item),
      hidden: Boolean(override?.hidden),
      built_in: true,
    };
  });
  // An item that an admin reworded stays, as the machine's own, when the catalogue withdraws it.
  const own = [...unused.values()]
    .filter((override) => override.text)
    .map((override) => ({
      id: idOf(override),
      order: override.order,
      ...contentOf(override),
      hidden: Boolean(override.hidden),
      built_in: false,
    }));
  return [...builtIn, ...own].sort((a, b) => a.order - b.order).map(({ order, ...item }) => item);
}

/** The items that an inspector answers. */
export function resolveChecklist(templateItems, overrides, kind) {
  return resolveItems(templateItems, overrides, kind)
    .filter((item) => !item.hidden)
    .map(({ hidden, built_in, ...item }) => item);
}

/** The overrides that make `resolveItems` give `items`. A built-in item that is left out is hidden. */
export function overridesFor(templateItems, items, kind) {
  const templates = new Map(inOrder(templateItems, kind).map((item) => [item.id, item]));
  const listed = new Set(items.map((item) => item.id));
  const leftOut = [...templates.values()].filter((item) => !listed.has(item.id));
  return [...items, ...leftOut.map((item) => ({ ...item, hidden: true }))].flatMap((item, index) => {
    const template = templates.get(item.id);
    const order = index + 1;
    const hidden = Boolean(item.hidden);
    const inherits = template !== undefined && hasSameContent(template, item);
    if (inherits && !hidden && order === template.order) return [];
    const place = { id: item.id, template_item_id: template?.id ?? null, kind, order, hidden };
    return [{ ...place, ...contentOf(inherits ? { text: null, answer: null } : item) }];
  });
}
