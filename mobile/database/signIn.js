import { z } from 'zod';

const KEY = 'eqi:sign-in';

const storedSignIn = z.object({
  version: z.literal(1),
  server: z.string(),
  member: z.looseObject({ user_id: z.string(), email: z.string() }),
  sites: z.array(z.looseObject({ id: z.string() })),
});

/** Who last signed in on this phone, and where. It outlives the token, so that Sign in can offer both again. */
export async function readLastSignIn(storage) {
  const text = await storage.getItem(KEY);
  try {
    return storedSignIn.parse(JSON.parse(text));
  } catch {
    // Nothing is lost with it: signing in again finds the queue and drafts.
    return null;
  }
}

export const saveLastSignIn = (storage, { server, member, sites }) =>
  storage.setItem(KEY, JSON.stringify({ version: 1, server, member, sites }));
