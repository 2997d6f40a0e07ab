// The words that the phone, the web app and the forms all use for stored values.

export const KIND_NAMES = { pre_use: 'Pre-use', monthly: 'Monthly' };
export const RESULT_NAMES = { ok: 'OK', ng: 'NG', na: 'N/A' };
export const SEVERITY_NAMES = { stop_use: 'Stop use', caution: 'Usable with caution' };
export const FAULT_STATUS_NAMES = { open: 'Open', corrected: 'Corrected', closed: 'Closed' };
export const MACHINE_STATUS_NAMES = {
  active: 'Active',
  out_of_service: 'Out of service',
  retired: 'Retired',
};

export const ROLE_NAMES = {
  inspector: 'Inspector',
  repairer: 'Repairer',
  approver: 'Approver',
  admin: 'Administrator',
};

export const METHOD_NAMES = {
  qr: 'QR code',
  nfc: 'NFC tag',
  bulk: 'Bulk check',
  favorite: 'Favourites',
  select: 'Picked from list',
  history: 'From history',
};

export const INSPECTION_STATUS_NAMES = {
  draft: 'Not counted',
  submitted: 'Submitted',
  returned: 'Returned',
  approved: 'Approved',
};

export const counted = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;
