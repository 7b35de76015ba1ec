// Calls to our server. Each gives the answer's body, or throws a Problem with the HTTP `status`.
import axios from 'axios';

import { Problem } from '../../../core/Problem.js';
import { device } from '../device.js';
import { currentToken, refuseToken } from './credentials.js';
import { keyFor } from './retryKeys.js';

const TIMEOUT_MS = 15_000;

// For answers that carry no error of ours: a proxy's page, or a body asked for as bytes.
const CODE_BY_STATUS = {
  401: 'account.signedOut',
  404: 'account.notFound',
  413: 'account.tooLarge',
};

export const isOffline = (error) => error?.code === 'common.offline';

export const authorization = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

function asProblem(cause) {
  if (!cause.response?.status) return new Problem('common.offline', {}, { cause });
  const { status, data } = cause.response;
  const code = data?.error?.code ?? CODE_BY_STATUS[status] ?? 'account.serverFault';
  return Object.assign(new Problem(code, data?.error?.details), { status });
}

/** Options beyond `token`, `signal` and `idempotencyKey` (false for none) go to axios. */
async function send({ token = currentToken(), signal, idempotencyKey, headers, ...request }) {
  const write = request.method === 'get' || idempotencyKey === false ? null : keyFor(request);
  // On iOS axios's own timeout counts only idle time.
  const deadline = new AbortController();
  const abort = () => deadline.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  try {
    const response = await axios.request({
      baseURL: device.apiUrl,
      signal: deadline.signal,
      headers: {
        ...authorization(token),
        ...(write && { 'Idempotency-Key': idempotencyKey ?? write.key }),
        ...headers,
      },
      ...request,
    });
    return response.status === 204 ? null : response.data;
  } catch (error) {
    const problem = asProblem(error);
    if (problem.status === 401) refuseToken(token);
    if (isOffline(problem) || problem.status >= 500) write?.keep();
    throw problem;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

const withBody = (method) => (url, data, options) => send({ method, url, data, ...options });

export const api = {
  get: (url, params, options) => send({ method: 'get', url, params, ...options }),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
  delete: withBody('delete'),
};
