export const longPages = {};
