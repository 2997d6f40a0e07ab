import { z } from 'zod';

export const memberShape = z.object({
  user_id: z.string(),
  display_name: z.string(),
  roles: z.array(z.string()),
  site_ids: z.array(z.string()),
});

export const siteShape = z.object({ id: z.string(), name: z.string(), time_zone: z.string() });

/** Who the user is, as last downloaded, and which site they chose. */
export const ACCOUNT = {
  name: 'account',
  schema: z.object({ member: memberShape, sites: z.array(siteShape), siteId: z.string().nullable() }),
};
