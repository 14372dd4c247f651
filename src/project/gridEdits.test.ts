import { drawRowFeel } from '@/src/composer/rowFeel';
import { buildClip, buildProject } from '@/test/builders';

import { addClip } from './edits';
import { changeSceneStyle, clearPad, copyClipTo, inOrder } from './gridEdits';

const HOUSE = drawRowFeel('house', 1);
const LO_FI = drawRowFeel('lo-fi', 1);
const EMPTY = buildProject();
const DRUMS = buildClip(EMPTY, { row: 0, col: 0 });
const BASS = buildClip(EMPTY, { row: 0, col: 1 });

const after = (...edits) => inOrder(...edits)(EMPTY);

describe('changing a row’s style', () => {
  test('gives an empty row the chords, swing and kit that rows of that style share', () => {
    expect(after(changeSceneStyle(0, 'lo-fi')).scenes[0]).toMatchObject(LO_FI);
  });

  test('keeps the chords and swing of a row that holds a pitched clip', () => {
    const { scenes } = after(addClip(BASS), changeSceneStyle(0, 'lo-fi'));
    expect(scenes[0]).toMatchObject({ ...HOUSE, style: 'lo-fi', kit: LO_FI.kit });
  });

  test('keeps only the swing of a row that holds just drums', () => {
    const { scenes } = after(addClip(DRUMS), changeSceneStyle(0, 'lo-fi'));
    expect(scenes[0]).toMatchObject({ ...LO_FI, swing: HOUSE.swing });
  });

  test('keeps nothing for a pre-generated clip', () => {
    const hidden = { ...BASS, isPregenerated: true };
    expect(after(addClip(hidden), changeSceneStyle(0, 'lo-fi')).scenes[0]).toMatchObject(LO_FI);
  });

  test('takes full effect once the row’s last clip is gone', () => {
    const { scenes } = after(addClip(BASS), changeSceneStyle(0, 'lo-fi'), clearPad(BASS));
    expect(scenes[0]).toMatchObject(LO_FI);
  });
});

describe('a copy of a clip', () => {
  const TARGET = { row: 3, col: 1 };

  test('has the same take under an id of its own', () => {
    const [, copy] = after(addClip(BASS), copyClipTo(BASS, TARGET)).clips;
    expect(copy).toEqual({ ...BASS, ...TARGET, id: expect.not.stringMatching(BASS.id) });
  });

  test('replaces a pre-generated clip on its pad', () => {
    const hidden = buildClip(EMPTY, { ...TARGET, isPregenerated: true });
    const { clips } = after(addClip(hidden), copyClipTo(BASS, TARGET));
    expect(clips).toMatchObject([{ audioPath: BASS.audioPath }]);
  });

  test('brings its chords to an empty row', () => {
    const { scenes } = after(changeSceneStyle(3, 'lo-fi'), copyClipTo(BASS, TARGET));
    expect(scenes[3].chords).toEqual(HOUSE.chords);
  });

  test('leaves the chords of a row that has a pitched clip of its own', () => {
    const lead = buildClip(EMPTY, { row: 3, col: 2 });
    const { scenes } = after(changeSceneStyle(3, 'lo-fi'), addClip(lead), copyClipTo(BASS, TARGET));
    expect(scenes[3].chords).toEqual(LO_FI.chords);
  });
});
