import * as fc from 'fast-check';

import { fromHex } from '@/test/hexBytes';

import { messageToWords, wordsToBytes } from './universalPackets';

const VECTORS = [
  ['90 51 7F', [0x2090517f]],
  ['D0 40', [0x20d04000]],
  ['F0 7E 7F 06 01 F7', [0x30047e7f, 0x06010000]],
  ['F0 00 20 29 02 0D 0E 01 F7', [0x30160020, 0x29020d0e, 0x30310100, 0x00000000]],
];

test.each(VECTORS)('%s is packed into words', (hex, words) => {
  expect(messageToWords(fromHex(hex))).toEqual(words);
});

test.each(VECTORS)('%s is unpacked from words', (hex, words) => {
  expect(wordsToBytes(words)).toEqual(fromHex(hex));
});

test('a longer packet of another type is skipped whole', () => {
  expect(wordsToBytes([0x40905100, 0x2090117f, 0x2090517f])).toEqual(fromHex('90 51 7F'));
});

test('a SysEx of any length survives the round trip', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(127), { minLength: 1, maxLength: 40, size: 'max' }), (body) => {
      const message = [0xf0, ...body, 0xf7];
      expect(wordsToBytes(messageToWords(message))).toEqual(message);
    }),
    { seed: 1 },
  );
});
