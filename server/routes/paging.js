import { day, id } from '@eqi/core/schemas/fields';
import { z } from 'zod';
import { readCursor } from '../data/paging.js';

const LIMIT_RULE = 'must be a number from 1 to 200';
const CURSOR_RULE = 'must be the `next` of an earlier page';

const position = z.object(
  { time: z.iso.datetime(CURSOR_RULE), id, urgent: z.boolean().optional() },
  CURSOR_RULE,
);

const dayInRange = day.refine((value) => value >= '1970' && value < '3000', 'must be from 1970 to 2999');

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** The query of a paged list with these further filters. A filter that is left blank is no filter. */
export const pageQuery = (filters) =>
  z.preprocess(
    withoutBlanks,
    z
      .object({
        machine_id: id.optional(),
        from: dayInRange.optional(),
        to: dayInRange.optional(),
        limit: z.coerce
          .number(LIMIT_RULE)
          .int(LIMIT_RULE)
          .min(1, LIMIT_RULE)
          .max(200, LIMIT_RULE)
          .default(50),
        cursor: z.string().transform(readCursor).pipe(position).optional(),
        ...z.object(filters).partial().shape,
      })
      .refine(({ from, to }) => !from || !to || from <= to, "The last day can't be before the first."),
  );
