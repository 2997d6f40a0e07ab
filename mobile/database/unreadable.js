import { z } from 'zod';

/** The unreadable entries that the worker has been told of. The entries themselves stay where they are. */
export const ACKNOWLEDGED = { name: 'acknowledged', schema: z.array(z.string()) };

/** The length tells new damage under the same key from the old. */
export const markOf = ({ name, id, text }) => `${name} ${id} ${text?.length}`;
