// navigator.storage is missing without HTTPS.
export const keepStorage = async () => (await navigator.storage?.persist()) ?? false;
