import { addDays, startOfDay } from '@eqi/core/periods';
import { sql } from 'kysely';

/** Rows of the site's days `from` to `to`, newest first, that come after the cursor's `{time, id}`. */
export function newestFirst(query, [timeColumn, idColumn], site, { from, to, cursor }) {
  const afterCursor = () =>
    sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${cursor.time}, ${cursor.id})`;
  return query
    .$if(Boolean(from), (q) => q.where(timeColumn, '>=', startOfDay(from, site.time_zone)))
    .$if(Boolean(to), (q) => q.where(timeColumn, '<', startOfDay(addDays(to, 1), site.time_zone)))
    .$if(Boolean(cursor), (q) => q.where(afterCursor))
    .orderBy(timeColumn, 'desc')
    .orderBy(idColumn, 'desc');
}

/** Cuts rows, of which more than `limit` were asked for, to a page. */
export function toPage(rows, limit, cursorOf) {
  const items = rows.slice(0, limit);
  const cursor = rows.length > limit && JSON.stringify(cursorOf(items.at(-1)));
  return { items, next: cursor ? Buffer.from(cursor).toString('base64url') : null };
}

export function readCursor(text) {
  try {
    return JSON.parse(Buffer.from(text, 'base64url').toString());
  } catch {
    return null;
  }
}
