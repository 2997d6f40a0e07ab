import { z } from 'zod';

/** `stamp` tells one life of a draft from the next: a returned inspection is edited under its old id. */
export const DRAFT = {
  name: 'draft',
  schema: z.object({
    stamp: z.string(),
    started_at: z.string(),
    draft: z.object({
      id: z.string(),
      edit_id: z.string().optional(),
      reports: z.array(z.object({ id: z.string() })).optional(),
    }),
  }),
};
