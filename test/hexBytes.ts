/** "90 51 7F" as bytes, so that tests read like the makers' manuals. */
export function fromHex(text: string): number[] {
  return [...Buffer.from(text.replaceAll(' ', ''), 'hex')];
}

export function toHex(bytes: readonly number[]): string {
  return bytes.map((byte) => Buffer.of(byte).toString('hex').toUpperCase()).join(' ');
}
