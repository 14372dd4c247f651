import * as fc from 'fast-check';

import { removeClip } from '@/src/project/edits';
import { createProjectStore } from '@/src/project/projectStore';
import { projectDocumentSchema } from '@/src/project/records';
import { buildClip, buildProject } from '@/test/builders';

import { countBlocksUsing, overlaps, rangeOf, songEndBar } from './blocks';
import { createSongEditor } from './songEditor';

function setUp() {
  const empty = buildProject();
  const drums = buildClip(empty, { row: 0, col: 0, name: 'drums', bars: 2 });
  const fill = buildClip(empty, { row: 1, col: 0, name: 'fill', bars: 1 });
  const bass = buildClip(empty, { row: 0, col: 1, name: 'bass', bars: 4 });
  const clips = [drums, fill, bass];
  const project = createProjectStore({ ...empty, clips });
  const song = createSongEditor(project);
  const blocks = () =>
    [...project.getState().blocks].sort((a, b) => a.col - b.col || a.startBar - b.startBar);
  /** Each block as "clip start-end". */
  const layout = () =>
    blocks().map((block) => {
      const { startBar, endBar } = rangeOf(block);
      return `${clips.find(({ id }) => id === block.clipId).name} ${startBar}-${endBar}`;
    });
  return { project, song, drums, fill, bass, blocks, layout };
}

describe('placing clips', () => {
  it('drops a scene as blocks as long as its longest clip', () => {
    const { song, drums, bass, layout } = setUp();
    song.placeClips([drums, bass], 8);
    expect(layout()).toEqual(['drums 8-12', 'bass 8-12']);
  });

  it('gives a clip of 2⅔ bars a block of three', () => {
    const { song, bass, layout } = setUp();
    song.placeClips([{ ...bass, stretch: 1.5 }], 0);
    expect(layout()).toEqual(['bass 0-3']);
  });

  it.each([
    ['trims the start of', 0, ['fill 0-1', 'drums 1-4']],
    ['splits', 1, ['drums 0-1', 'fill 1-2', 'drums 2-4']],
    ['trims the end of', 3, ['drums 0-3', 'fill 3-4']],
  ])('%s the block under it, in its own lane only', (_effect, startBar, drumLane) => {
    const { song, drums, fill, bass, layout } = setUp();
    song.placeClips([drums, bass], 0);
    song.placeClips([fill], startBar);
    expect(layout()).toEqual([...drumLane, 'bass 0-4']);
  });

  it('removes a block that it covers', () => {
    const { song, drums, fill, layout } = setUp();
    song.placeClips([fill], 1);
    song.placeClips([drums], 0);
    expect(layout()).toEqual(['drums 0-2']);
  });

  it('lets the part after a split carry on where it would have been', () => {
    const { song, drums, fill, bass, blocks } = setUp();
    song.placeClips([drums, bass], 0);
    song.placeClips([fill], 2);
    expect(blocks()[2]).toMatchObject({ startBar: 3, clipOffsetBars: 3 });
  });

  it('adds nothing that would run past 2,000 bars', () => {
    const { song, bass, layout } = setUp();
    expect(song.placeClips([bass], 1997)).toEqual([]);
    expect(layout()).toEqual([]);
  });
});

describe('editing a block', () => {
  it('moves its music with it', () => {
    const { song, bass, blocks } = setUp();
    const [block] = song.placeClips([bass], 0);
    song.moveBlock(block.id, 3);
    expect(blocks()).toEqual([{ ...block, startBar: 3 }]);
  });

  it.each([
    [-5, 'bass 0-4'],
    [5000, 'bass 1996-2000'],
  ])('keeps a move to bar %i inside the song', (startBar, expected) => {
    const { song, bass, layout } = setUp();
    song.moveBlock(song.placeClips([bass], 8)[0].id, startBar);
    expect(layout()).toEqual([expected]);
  });

  it('leaves the music in place when its start is trimmed', () => {
    const { song, bass, blocks } = setUp();
    song.resizeBlock(song.placeClips([bass], 4)[0].id, { startBar: 5, endBar: 8 });
    expect(blocks()).toMatchObject([{ startBar: 5, lengthBars: 3, clipOffsetBars: 1 }]);
  });

  it('never shrinks below one bar', () => {
    const { song, bass, layout } = setUp();
    song.resizeBlock(song.placeClips([bass], 4)[0].id, { startBar: 4, endBar: 2 });
    expect(layout()).toEqual(['bass 4-5']);
  });

  it('duplicates straight after itself', () => {
    const { song, bass, layout } = setUp();
    song.duplicateBlock(song.placeClips([bass], 4)[0].id);
    expect(layout()).toEqual(['bass 4-8', 'bass 8-12']);
  });

  it('deletes only itself', () => {
    const { song, drums, bass, layout } = setUp();
    song.deleteBlock(song.placeClips([drums, bass], 0)[0].id);
    expect(layout()).toEqual(['bass 0-4']);
  });
});

describe('the loop region', () => {
  it('keeps its place while it is off', () => {
    const { song, project } = setUp();
    song.setLoopRegion({ startBar: 4, endBar: 8 });
    song.toggleLoop();
    expect(project.getState().project.loopRegion).toEqual({
      startBar: 4,
      endBar: 8,
      enabled: false,
    });
  });
});

describe('a recording', () => {
  const played = ({ id, col }, startBar, lengthBars) => ({
    clipId: id,
    col,
    startBar,
    lengthBars,
    clipOffsetBars: 0,
  });

  it('is written after the end of the song', () => {
    const { song, drums, bass, layout } = setUp();
    song.placeClips([bass], 0);
    song.appendRecording([played(drums, 0, 6), played(bass, 2, 4)]);
    expect(layout()).toEqual(['drums 4-10', 'bass 0-4', 'bass 6-10']);
  });

  it('is one undo step', () => {
    const { song, drums, bass, layout } = setUp();
    song.appendRecording([played(drums, 0, 6), played(bass, 2, 4)]);
    song.undo();
    expect(layout()).toEqual([]);
  });

  it('keeps what fits in a nearly full song, and says that it was cut short', () => {
    const { song, drums, fill, bass, layout } = setUp();
    song.placeClips([bass], 1990);
    const { wasCutShort } = song.appendRecording([played(drums, 0, 8), played(fill, 8, 1)]);
    expect(layout()).toEqual(['drums 1994-2000', 'bass 1990-1994']);
    expect(wasCutShort).toBe(true);
  });

  it('leaves out a clip that was deleted while it ran', () => {
    const { project, song, drums, bass, layout } = setUp();
    project.edit(removeClip(bass.id));
    song.appendRecording([played(drums, 0, 2), played(bass, 0, 2)]);
    expect(layout()).toEqual(['drums 0-2']);
  });
});

describe('undo and redo', () => {
  it('makes no step of an edit that changes nothing', () => {
    const { song, bass, layout } = setUp();
    song.moveBlock(song.placeClips([bass], 4)[0].id, 4);
    song.undo();
    expect(layout()).toEqual([]);
  });

  it('has nothing to redo after a new edit', () => {
    const { song, drums, bass } = setUp();
    song.placeClips([bass], 0);
    song.undo();
    song.placeClips([drums], 0);
    expect(song.history.getState()).toEqual({ canUndo: true, canRedo: false });
  });

  it('never brings back the blocks of a deleted clip', () => {
    const { project, song, drums, bass, layout } = setUp();
    song.placeClips([drums, bass], 0);
    song.placeClips([drums, bass], 4);
    project.edit(removeClip(bass.id));
    song.undo();
    expect(layout()).toEqual(['drums 0-4']);
  });

  it('passes over steps that only touched a deleted clip', () => {
    const { project, song, drums, bass, layout } = setUp();
    song.placeClips([drums], 0);
    song.placeClips([bass], 0);
    project.edit(removeClip(bass.id));
    song.undo();
    expect(layout()).toEqual([]);
  });

  it('has nothing to undo once the only clip used is deleted', () => {
    const { project, song, bass } = setUp();
    song.placeClips([bass], 0);
    project.edit(removeClip(bass.id));
    expect(song.history.getState().canUndo).toBe(false);
  });
});

it('counts the blocks that use a clip', () => {
  const { song, drums, bass, blocks } = setUp();
  song.placeClips([drums, bass], 0);
  song.placeClips([bass], 8);
  expect(countBlocksUsing(blocks(), bass.id)).toBe(2);
});

describe('any run of edits', () => {
  const EDITS = {
    dropScene: ({ song, drums, bass }, { bar }) => song.placeClips([drums, bass], bar),
    dropClip: ({ song, fill }, { bar }) => song.placeClips([fill], bar),
    move: ({ song }, { blockId, bar }) => song.moveBlock(blockId, bar),
    resize: ({ song }, { blockId, bar, bars }) =>
      song.resizeBlock(blockId, { startBar: bar, endBar: bar + bars }),
    duplicate: ({ song }, { blockId }) => song.duplicateBlock(blockId),
    remove: ({ song }, { blockId }) => song.deleteBlock(blockId),
    loop: ({ song }, { bar, bars }) => song.setLoopRegion({ startBar: bar, endBar: bar + bars }),
  };
  const anyRun = fc.array(
    fc.record({
      edit: fc.constantFrom(...Object.keys(EDITS)),
      pick: fc.nat(),
      bar: fc.oneof(
        { arbitrary: fc.nat(16), weight: 5 },
        { arbitrary: fc.integer({ min: 1990, max: 2005 }), weight: 1 },
      ),
      bars: fc.nat(12),
    }),
    { minLength: 20, maxLength: 40 },
  );

  function apply(rig, step) {
    const blocks = rig.blocks();
    EDITS[step.edit](rig, { ...step, blockId: blocks[step.pick % blocks.length]?.id });
  }

  function afterEveryEdit(check) {
    fc.assert(
      fc.property(anyRun, (steps) => {
        const rig = setUp();
        for (const step of steps) {
          apply(rig, step);
          check(rig.project.getState());
        }
      }),
      { seed: 6, numRuns: 30 },
    );
  }

  it('leaves no two blocks overlapping', () => {
    afterEveryEdit(({ blocks }) => {
      const overlapping = blocks.filter((block) =>
        blocks.some(
          (other) => other !== block && other.col === block.col && overlaps(other, rangeOf(block)),
        ),
      );
      expect(overlapping).toEqual([]);
    });
  });

  it('leaves a song of at most 2,000 bars that can be stored', () => {
    afterEveryEdit((document) => {
      expect(songEndBar(projectDocumentSchema.parse(document).blocks)).toBeLessThanOrEqual(2000);
    });
  });

  it('is undone and redone step by step', () => {
    fc.assert(
      fc.property(anyRun, (steps) => {
        const rig = setUp();
        const snapshot = () =>
          JSON.stringify([rig.blocks(), rig.project.getState().project.loopRegion]);
        const states = [snapshot()];
        rig.project.subscribe(() => states.push(snapshot()));
        steps.forEach((step) => apply(rig, step));
        const made = states.splice(0);

        while (rig.song.history.getState().canUndo) rig.song.undo();
        expect(states.splice(0)).toEqual(made.slice(0, -1).reverse());
        while (rig.song.history.getState().canRedo) rig.song.redo();
        expect(states).toEqual(made.slice(1));
      }),
      { seed: 6, numRuns: 30 },
    );
  });
});
