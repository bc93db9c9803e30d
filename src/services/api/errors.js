const MAX_ERROR_BODY_BYTES = 4096;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

// For an answer without the API's error body, such as a proxy's error page.
const CODES_BY_STATUS = {
  408: 'timeout',
  413: 'too_large',
  429: 'rate_limited',
  500: 'internal',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

/** The only error that stores reject with. Screens choose their wording from `code`. */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{field?: string, status?: number, cause?: unknown, balancePesewas?: number}} [details]
   */
  constructor(code, message, details) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    Object.assign(this, details);
  }
}

// A download's error body arrives as bytes. Its `code` is ASCII.
function parseErrorBody(data) {
  if (data?.byteLength === undefined) {
    return data;
  }
  const bytes = new Uint8Array(data).subarray(0, MAX_ERROR_BODY_BYTES);
  try {
    return JSON.parse(String.fromCharCode(...bytes));
  } catch {
    return null;
  }
}

/** @type {(error: unknown) => AppError} */
export function classifyError(error) {
  if (error instanceof AppError) {
    return error;
  }
  if (!error?.isAxiosError) {
    const message = error?.message ?? String(error);
    return new AppError('unknown', message, {cause: error});
  }
  const status = error.response?.status;
  // A connection that breaks while the body is read leaves a 2xx status.
  if (!(status >= 300)) {
    const isTimeout = TIMEOUT_CODES.includes(error.code);
    return new AppError(isTimeout ? 'timeout' : 'offline', error.message);
  }
  const body = parseErrorBody(error.response.data);
  return new AppError(
    body?.code ?? CODES_BY_STATUS[status] ?? 'unknown',
    body?.message ?? error.message,
    {status, field: body?.field},
  );
}

/** @type {(error?: {code: string} | null) => boolean} */
export function isConnectionError(error) {
  return error?.code === 'offline' || error?.code === 'timeout';
}
