/** A failure whose message is written for the user, as one or two whole sentences. */
export class ExplainedError extends Error {}

/** The reason for a failure, to follow a sentence that says what failed. */
export function explain(error: unknown): string {
  if (error instanceof ExplainedError) return error.message;
  return `The device reported: ${error instanceof Error ? error.message : String(error)}`;
}
