const PREFIX = 'EQI:';

/** The text in a machine's QR code and NFC tag. */
export const labelPayload = (qrCode) => PREFIX + qrCode;

/** The machine's code in a scanned text, or null when it is not an inspection code. Codes are upper case. */
export function readLabelPayload(payload) {
  const text = payload.trim().toUpperCase();
  return (text.startsWith(PREFIX) && text.slice(PREFIX.length).trim()) || null;
}

/** An NFC hardware id without case or separators, or null when there is none. */
export const normalizeTagId = (id) =>
  (id ?? '')
    .normalize('NFKC')
    .replace(/[\s:-]/g, '')
    .toUpperCase() || null;
