import { z } from 'zod';

const wholeNumber = z.coerce.number().int().min(0);

const hostBehaviourSchema = z
  .strictObject({
    /** Waits this long before each piece of the body. */
    delayMs: wholeNumber,
    /** Answers every request with this HTTP status. */
    status: wholeNumber,
    /** Answers HEAD properly, and GET with this status. */
    getStatus: wholeNumber,
    /** Goes silent at this byte of the file. */
    stallAtByte: wholeNumber,
    /** Drops the connection at this byte of the file. */
    cutAtByte: wholeNumber,
    fault: z.enum(['ignoresRange', 'htmlPage', 'extraBytes', 'wrongBytes']),
  })
  .partial();

/** How one host misbehaves. With nothing set it serves the file properly, at full speed. */
export type HostBehaviour = z.infer<typeof hostBehaviourSchema>;

/** Reads settings such as "delayMs=200, stallAtByte=500000". */
export function parseHostBehaviour(text: string): HostBehaviour {
  const pairs = text.split(',').map((pair) => pair.split('=').map((part) => part.trim()));
  const parsed = hostBehaviourSchema.safeParse(Object.fromEntries(pairs));
  if (parsed.success) return parsed.data;
  const known = Object.keys(hostBehaviourSchema.shape).join(', ');
  throw new Error(`"${text}" is not a host behaviour. Write name=value, with: ${known}.`);
}
