import { buildClip, buildProject } from '@/test/builders';
import { buildBlock } from '@/test/buildSong';

import { previewBlocks } from './previewBlocks';

it('shows a carried clip splitting the block that it is over', () => {
  const document = buildProject();
  const [beat, fill] = [0, 1].map((row) => buildClip(document, { row, col: 0 }));
  const drop = {
    subject: { kind: 'clips', clipIds: [fill.id] },
    range: { startBar: 2, endBar: 4 },
  };

  expect(previewBlocks([buildBlock(beat, 0, 8)], [beat, fill], drop)).toMatchObject([
    { clipId: beat.id, startBar: 0, lengthBars: 2 },
    { clipId: beat.id, startBar: 4, lengthBars: 4 },
    { clipId: fill.id, startBar: 2, lengthBars: 2 },
  ]);
});
