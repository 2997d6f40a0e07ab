export const ownServer = location.origin;

/** A page can't open the browser's settings. */
export const openSettings = null;
