import { MAX_PHOTOS } from '@eqi/core/limits';

/** Every error that the API gives: its stable code, its status, and words fit to show a worker. */
const ERRORS = {
  invalid: [400, 'The request is not valid.'],
  too_many_photos: [400, `At most ${MAX_PHOTOS} photos fit.`],
  not_signed_in: [401, 'Your sign-in has ended. Sign in again.'],
  wrong_password: [401, 'The email or password is wrong.'],
  role_not_held: [403, 'Your roles do not allow this. Ask your administrator.'],
  site_not_held: [403, 'You are not a member of that site. Ask your administrator to add you.'],
  own_inspection: [403, "You can't approve your own inspection."],
  not_author: [403, 'Only the person who made this record can change it.'],
  link_not_valid: [403, 'This link has been used or has expired. Ask for a new one.'],
  sso_failed: [403, 'Single sign-on did not finish. Try again.'],
  sso_refused: [403, 'That account cannot sign in here. Ask your administrator.'],
  not_found: [404, 'That was not found.'],
  edit_conflict: [409, 'The server holds a different version of this record.'],
  read_only: [409, 'This inspection can no longer be changed. Make a correction copy instead.'],
  already_inspected: [409, 'This machine has already been inspected.'],
  not_pending: [409, 'This inspection is not waiting for approval.'],
  fault_open: [409, 'This fault is still open. It can be closed once it has been corrected.'],
  duplicate_mgmt_no: [409, 'Another machine has that management number.'],
  duplicate_nfc_tag_id: [409, 'Another machine has that NFC tag id.'],
  email_taken: [409, 'That email already has an account in another organisation.'],
  last_admin: [409, 'The organisation needs an administrator. Give that role to someone else first.'],
  sso_off: [409, 'Single sign-on is not set up on this server.'],
  too_large: [413, 'That is too large to send.'],
  too_fast: [429, 'Too many tries. Wait a while, then try again.'],
  server_error: [500, 'The server could not finish that. Try again shortly.'],
  sso_unreachable: [
    502,
    'The single sign-on provider could not be reached. Try again, or use your password.',
  ],
};

export const ERROR_CODES = Object.keys(ERRORS);

export class ApiError extends Error {
  /** `details` join the code and the message in the reply. */
  constructor(code, message = ERRORS[code][1], details = {}) {
    super(message);
    this.code = code;
    this.status = ERRORS[code][0];
    this.details = details;
  }
}

export const notFound = (what) => new ApiError('not_found', `That ${what} was not found.`);
