import { refusalSchema } from '@rumfa/contract';
import axios, {
  type AxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import { strFromU8 } from 'fflate';
import { REQUEST_TIMEOUT_MS } from '../../config';
import { UNEXPECTED, UNREACHABLE, type ApiError } from './apiError';

interface HttpHooks {
  token(): string | null;
  onReachable(reachable: boolean): void;
  onTokenRefused(): void;
}

const PROXY_FAILURES = [502, 503, 504];

/** A request for a file gets its refusal as bytes too. React Native brings no `TextDecoder`. */
function jsonIn(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(strFromU8(new Uint8Array(bytes)));
  } catch {
    return null;
  }
}

function describe({ response }: AxiosError): ApiError {
  if (!response) {
    return UNREACHABLE;
  }
  const { status, data } = response;
  const body = data instanceof ArrayBuffer ? jsonIn(data) : data;
  const refusal = refusalSchema.safeParse(body).data;
  if (refusal) {
    return { status, ...refusal.error };
  }
  return PROXY_FAILURES.includes(status)
    ? UNREACHABLE
    : { ...UNEXPECTED, status };
}

/** A carrier or a Wi-Fi login can answer with a 200 in the server's place. */
function isForeignPage({ data, headers }: AxiosResponse): boolean {
  return (
    String(headers['content-type']).startsWith('text/html') ||
    (typeof data === 'string' && data !== '')
  );
}

export function bearer(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** The app's one HTTP client. It rejects with an `ApiError`. */
export function createHttp(serverUrl: string, hooks: HttpHooks): AxiosInstance {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
  });

  http.interceptors.request.use(request => {
    const token = hooks.token();
    if (token) {
      request.headers.set(bearer(token), false);
    }
    // Android labels a POST without a body as a form.
    if (request.method === 'post') {
      request.data ??= {};
    }
    return request;
  });

  http.interceptors.response.use(
    response => {
      const answered = !isForeignPage(response);
      hooks.onReachable(answered);
      return answered ? response : Promise.reject(UNREACHABLE);
    },
    (failure: AxiosError) => {
      const error = describe(failure);
      if (!axios.isCancel(failure as unknown)) {
        hooks.onReachable(error !== UNREACHABLE);
      }
      // A late answer to an earlier session must not end this one.
      const token = hooks.token();
      const sent = failure.config?.headers.Authorization;
      if (
        error.status === 401 &&
        token &&
        sent === bearer(token).Authorization
      ) {
        hooks.onTokenRefused();
      }
      return Promise.reject(error);
    },
  );
  return http;
}
