import { useDeferredValue } from 'react';

// Enough to fill a tablet, so that nothing in view moves when the rest arrive.
const ROWS = 10;

/**
 * How many rows of a list to draw: a screenful in the first frame, and then all of them, which React
 * prepares between taps. For lists whose rows must all be there to scroll to or to type in.
 */
export const useFirstScreenful = () => useDeferredValue(Infinity, ROWS);
