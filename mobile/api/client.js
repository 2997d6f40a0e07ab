import axios from 'axios';

const TIMEOUT_MS = 20_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

/** `offline` means that our server gave no usable answer, whatever else may have replied. */
export class ApiError extends Error {
  constructor(response) {
    const error = response?.data?.error;
    const answered = response?.status >= 400 && Boolean(error?.code) && typeof error.message === 'string';
    super(answered ? error.message : 'Connect to continue');
    this.name = 'ApiError';
    this.offline = !answered;
    this.status = response?.status || null;
    this.code = answered ? error.code : 'offline';
    this.details = answered ? error : null;
    this.retryAfterMs = response ? readRetryAfter(response.headers) : null;
  }
}

// A date is measured from the reply's own Date, because the phone's clock may be wrong.
function readRetryAfter(headers) {
  const value = headers['retry-after'];
  const ms = /^\d+$/.test(value) ? value * 1000 : Date.parse(value) - Date.parse(headers.date);
  return ms > 0 ? Math.min(ms, MAX_RETRY_AFTER_MS) : null;
}

// A Wi-Fi sign-in page answers 200 too.
function isUsable({ status, data, config }) {
  if (status === 204 || status === 304) return true;
  if (status < 200 || status >= 300) return false;
  return Boolean(config.responseType) || (typeof data === 'object' && data !== null);
}

/** An axios instance for one server. Every failure rejects with an ApiError. */
export function createClient({ server, token, onSignInEnded }) {
  const api = axios.create({
    baseURL: `${server}/api`,
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
    validateStatus: null,
  });
  api.interceptors.request.use((request) => {
    if (token) request.headers.Authorization = `Bearer ${token}`;
    return request;
  });
  api.interceptors.response.use(
    (response) => {
      if (isUsable(response)) return response;
      const error = new ApiError(response);
      if (token && !error.offline && error.status === 401) onSignInEnded?.();
      throw error;
    },
    () => Promise.reject(new ApiError()),
  );
  return api;
}
