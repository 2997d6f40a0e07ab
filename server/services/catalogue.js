import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { v5 as uuidFromName } from 'uuid';
import { claimEdition, findEdition, replaceType, withdrawBuiltInTypes } from '../data/equipmentTypes.js';
import { fingerprint } from './secrets.js';

// Machines and overrides hold ids made from this, so it never changes.
const NAMESPACE = '6f1c1f0e-8a54-4c0b-9d35-2b7e6a41c9d8';

export const readBuiltInCatalogue = () =>
  JSON.parse(readFileSync(createRequire(import.meta.url).resolve('@eqi/core/catalogue.json'), 'utf8'));

const toTemplateItem = (typeId, item) => ({
  id: uuidFromName(`${item.kind}/${item.key}`, typeId),
  type_id: typeId,
  kind: item.kind,
  order: item.order,
  text: item.text,
  hint: item.hint,
  answer: item.answer,
  unit: item.unit ?? null,
  min: item.min ?? null,
  max: item.max ?? null,
  critical: item.critical ?? false,
});

/** Makes the built-in types those of this edition. A type that it leaves out stays for the machines that have it. */
export async function seedCatalogue(db, catalogue) {
  const edition = fingerprint(JSON.stringify(catalogue));
  if ((await findEdition(db)) === edition) return;
  await db.transaction().execute(async (trx) => {
    if (!(await claimEdition(trx, edition))) return;
    await withdrawBuiltInTypes(trx);
    for (const [order, { key, name, category, family, aliases, items }] of catalogue.entries()) {
      const id = uuidFromName(key, NAMESPACE);
      const templateItems = items.map((item) => toTemplateItem(id, item));
      await replaceType(trx, { id, name, category, family, aliases, order }, templateItems);
    }
  });
}
