import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createNodeInference, loadReleasedNetwork } from '@/scripts/nodeInference';
import { encodePart } from '@/src/model/encoding/part';
import { RELEASED_BUNDLE } from '@/src/model/releasedBundle';
import { KIT_PIECES } from '@/src/music/drumPieces';

import { measureLoss } from './evaluation/heldOutLoss';
import { LAYOUT } from './layout';
import { RELEASED_BUNDLE_PATH } from './releasedBundlePath';

const bundle = readFileSync(RELEASED_BUNDLE_PATH);
const sha256 = (contents) => createHash('sha256').update(contents).digest('hex');

test('the app carries the size and checksum of the released file', () => {
  expect(RELEASED_BUNDLE).toMatchObject({ sizeBytes: bundle.length, checksum: sha256(bundle) });
});

test("the released file was trained on the layout of the app's encoding", () => {
  expect(bundle.includes(sha256(JSON.stringify(LAYOUT)))).toBe(true);
});

test('a cut-off file does not load', async () => {
  await expect(createNodeInference().load(bundle.subarray(0, 1000))).rejects.toThrow();
});

describe('the network on its own, with no limits or controls', () => {
  let network;
  beforeAll(async () => {
    network = await loadReleasedNetwork();
  });
  afterAll(() => network.release());

  /** Two bars in A minor, with the pitches going round. */
  function framesOf(category, steps, pitches) {
    const notes = steps.map((step, index) => ({
      step,
      lengthSteps: 1,
      pitch: pitches[index % pitches.length],
      velocity: 0.9,
    }));
    return encodePart(category, notes, { root: 'A', mode: 'minor' }, 32).frames;
  }

  function lossOf(category, frames, { degree = 0, row = {} } = {}) {
    const setting = {
      category,
      meter: '4/4',
      bars: 2,
      mode: 'minor',
      chords: [{ degree, shape: 'triad' }],
      row,
    };
    return measureLoss(network, [{ setting, frames }]);
  }

  test('expects a Bass on the root of its chord', async () => {
    const onA = framesOf('Bass', [0, 8, 16, 24], [33]);
    expect(await lossOf('Bass', onA)).toBeLessThan(await lossOf('Bass', onA, { degree: 6 }));
  });

  test("expects a Bass with the row's kicks", async () => {
    const steps = [0, 3, 10, 16, 19, 26];
    const bass = framesOf('Bass', steps, [33]);
    const under = (kicks) => ({ row: { Drums: framesOf('Drums', kicks, [KIT_PIECES.kick]) } });
    expect(await lossOf('Bass', bass, under(steps))).toBeLessThan(
      await lossOf('Bass', bass, under([0, 6, 12, 16, 22, 28])),
    );
  });

  test('expects a motif to come back', async () => {
    const steps = [0, 3, 6, 10, 16, 19, 22, 26];
    const repeated = framesOf('Lead', steps, [69, 72, 76, 74]);
    const wandering = framesOf('Lead', steps, [69, 72, 76, 74, 72, 76, 74, 69]);
    expect(await lossOf('Lead', repeated)).toBeLessThan(await lossOf('Lead', wandering));
  });
});
