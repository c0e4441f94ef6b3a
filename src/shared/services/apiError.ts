/** Why a request failed. `message` is fit to show a person. */
export interface ApiError {
  /** 0 when the server gave no answer. */
  status: number;
  code: string;
  message: string;
  field?: string;
}

export const UNREACHABLE: ApiError = {
  status: 0,
  code: 'unreachable',
  message: 'We could not reach Rumfa. Check your connection',
};

export const UNEXPECTED: ApiError = {
  status: 0,
  code: 'unexpected',
  message: 'Something went wrong. Try again',
};

/** Puts anything caught into words. */
export function problemOf(error: unknown): ApiError {
  const isApiError =
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    'code' in error;
  return isApiError ? (error as ApiError) : UNEXPECTED;
}

const WORTH_RETRYING = [401, 408, 429];

/** True when our server said no, and would again to the same request. */
export function isRefusal(error: unknown): boolean {
  const { status, code } = problemOf(error);
  return (
    status >= 400 &&
    status < 500 &&
    code !== UNEXPECTED.code &&
    !WORTH_RETRYING.includes(status)
  );
}
