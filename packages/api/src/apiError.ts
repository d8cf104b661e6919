import type { AxiosError } from "axios";

export interface ErrorDescription {
  /** A snake_case code of the server, or "timeout", "network_error" or "service_unavailable". */
  code: string;
  details: Record<string, unknown>;
}

export class ApiError extends Error implements ErrorDescription {
  override readonly name = "ApiError";
  readonly code: string;
  readonly details: Record<string, unknown>;
  /** The HTTP status, or null when no reply of the API arrived. */
  readonly status: number | null;

  constructor(
    code: string,
    message: string,
    status: number | null = null,
    details: Record<string, unknown> = {},
  ) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

interface ErrorBody {
  error?: { code?: string; message: string; details?: Record<string, unknown> | null };
}

export function convertAxiosError({
  response,
  code,
  message,
}: AxiosError<ErrorBody | null>): ApiError {
  if (!response) return new ApiError(code === "ETIMEDOUT" ? "timeout" : "network_error", message);
  const error = response.data?.error;
  // A reply without the API's error body comes from a proxy and says nothing about the request.
  if (!error?.code) return new ApiError("service_unavailable", message);
  return new ApiError(error.code, error.message, response.status, error.details ?? {});
}
