import * as fc from 'fast-check';

import { fromHex } from '@/test/hexBytes';

import { createStreamParser, MAX_SYSEX_BYTES } from './streamParser';

const press = (note) => ({ type: 'noteOn', channel: 0, note });
const release = (note) => ({ type: 'noteOff', channel: 0, note });

function parseChunks(chunks) {
  const parse = createStreamParser();
  return chunks.flatMap((chunk) => parse(chunk));
}

test.each([
  ['two messages in one chunk', ['90 51 7F 90 52 7F'], [press(0x51), press(0x52)]],
  ['running status', ['90 51 7F 51 00'], [press(0x51), release(0x51)]],
  ['a split message', ['90 51', '7F'], [press(0x51)]],
  ['a clock byte inside a note', ['90 F8 51 7F'], [press(0x51)]],
  ['a note after a two-byte message', ['D0 40 90 51 7F'], [press(0x51)]],
  ['a note that cuts a SysEx short', ['F0 00 20 90 51 7F'], [press(0x51)]],
  ['a stream joined mid-message', ['51 7F 90 52 7F'], [press(0x52)]],
  ['a note-off at full velocity', ['80 35 7F'], [release(0x35)]],
  ['a song position, which ends running status', ['90 51 7F F2 52 7F'], [press(0x51)]],
  [
    'a split SysEx with a clock byte in it',
    ['F0 00 21 1D', '01 F8 01 0A', '00 F7'],
    [{ type: 'sysEx', bytes: fromHex('F0 00 21 1D 01 01 0A 00 F7') }],
  ],
])('parses %s', (_name, chunks, messages) => {
  expect(parseChunks(chunks.map(fromHex))).toEqual(messages);
});

test('any bytes give the same messages however they are chunked', () => {
  const chunks = fc.array(fc.array(fc.noBias(fc.nat(255)), { maxLength: 12 }), { size: 'medium' });
  fc.assert(
    fc.property(chunks, (cut) => {
      expect(parseChunks(cut)).toEqual(parseChunks([cut.flat()]));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a SysEx past the limit is dropped instead of kept', () => {
  const endless = [0xf0, ...new Array(MAX_SYSEX_BYTES * 10).fill(1), 0xf7];

  expect(parseChunks([endless, fromHex('90 51 7F')])).toEqual([press(0x51)]);
});
