export const ERROR_STATUS = {
  invalid: 400,
  /** A set-up, invitation or reset code that is unknown, used or expired. */
  invalid_code: 403,
  unauthorized: 401,
  /** Sign-in failed. Unlike `unauthorized`, it says nothing about a token. */
  wrong_credentials: 401,
  wrong_password: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  in_use: 409,
  last_admin: 409,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  error: {
    code: ErrorCode;
    message: string;
    field?: string;
    /** With `unauthorized`: someone ended this sign-in, so its device drops the company's records. */
    revoked?: true;
  };
}
