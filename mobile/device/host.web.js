export const ownServer = location.origin;

/** A page can't open the browser's settings. */
export const openSettings = null;

/** A browser gives no camera to a page on plain http, whatever its settings say. */
export const cameraNeedsHttps = !isSecureContext;
