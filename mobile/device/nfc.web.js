// The browser build reads no tags.
export const nfcState = async () => 'unsupported';

export const watchNfcSwitch = () => () => {};

export const stopReading = () => {};

export const readTag = async () => null;
