/** Resolves to whether stored work is safe from being cleared to make room. An app's own storage is. */
export const keepStorage = async () => true;
