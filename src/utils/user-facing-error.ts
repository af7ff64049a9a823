/** An error whose message is written for users and is shown unchanged. */
export class UserFacingError extends Error {}

export function getUserMessage(error: unknown, defaultMessage: string): string {
  return error instanceof UserFacingError ? error.message : defaultMessage;
}
