export const DAY_MS = 24 * 60 * 60 * 1000;

export const systemClock = { now: () => Date.now() };

/** The clock's time, or one `offsetMs` from it, in the form in which times are stored and compared. */
export const timestamp = (clock, offsetMs = 0) => new Date(clock.now() + offsetMs).toISOString();
