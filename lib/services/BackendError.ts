import type { CallableErrorReason } from '@/lib/domain/callables';

export type BackendErrorReason =
  | CallableErrorReason
  /** The request got no usable response. A write may still have been applied. */
  | 'offline'
  | 'invalidCredentials'
  | 'emailInUse'
  | 'invalidEmail'
  | 'weakPassword'
  | 'permissionDenied'
  /** The household's version is not the one that a commit was based on. */
  | 'versionConflict'
  | 'unknown';

/** The only error that a `Backend` rejects with. */
export class BackendError extends Error {
  override readonly name = 'BackendError';

  constructor(
    readonly reason: BackendErrorReason,
    cause?: unknown,
  ) {
    super(`Backend request failed: ${reason}`, { cause });
  }
}

export function getErrorReason(error: unknown): BackendErrorReason {
  return error instanceof BackendError ? error.reason : 'unknown';
}
