import axios from 'axios';
import { readToken, writeToken } from './token.js';

const UNREACHABLE = "The server can't be reached. Connect to continue.";

const client = axios.create({ baseURL: '/api', timeout: 30_000 });

client.interceptors.request.use((request) => {
  const token = readToken();
  if (token) request.headers.Authorization = `Bearer ${token}`;
  return request;
});

/** The server's error object. A request for a file gets it as a Blob. */
async function problemIn(response) {
  const body = response?.data;
  const isJsonFile = body instanceof Blob && body.type.includes('json');
  return (isJsonFile ? JSON.parse(await body.text()) : body)?.error;
}

client.interceptors.response.use(undefined, async (failure) => {
  const problem = await problemIn(failure.response);
  const usedStoredToken = failure.config.headers.Authorization === `Bearer ${readToken()}`;
  if (problem?.code === 'not_signed_in' && usedStoredToken) writeToken(null);
  throw Object.assign(new Error(problem?.message ?? UNREACHABLE), { status: failure.response?.status });
});

const bodyOf = (response) => response.data;

/** Each call resolves with the reply's body, or rejects with an Error whose message is fit to show. */
export const api = {
  get: (path, options) => client.get(path, options).then(bodyOf),
  post: (path, body = {}) => client.post(path, body).then(bodyOf),
  put: (path, body) => client.put(path, body).then(bodyOf),
};
