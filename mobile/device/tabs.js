/** A phone runs one copy of the app, so there are no tabs to keep in step. */
export const tabs = undefined;
