export const APP_LINK_PREFIX = 'rumfa://';

export const REQUEST_TIMEOUT_MS = 12_000;

/** For uploads, downloads, and requests that wait on a bank or the processor. */
export const SLOW_REQUEST_TIMEOUT_MS = 90_000;
