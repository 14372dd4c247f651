import { sceneLabel, sceneView } from './sceneView';

function rowOf(...playStates) {
  const clips = playStates.map((playback) => ({ content: 'loaded', playback, hasMismatch: false }));
  return [
    ...clips,
    { content: 'empty', playback: 'stopped' },
    { content: 'failed', playback: 'stopped' },
  ];
}

test.each([
  [[], 'empty'],
  [['stopped', 'stopped'], 'stopped'],
  [['playing', 'stopped'], 'stopped'],
  [['starting', 'stopped'], 'stopped'],
  [['playing', 'starting'], 'starting'],
  [['playing', 'playing'], 'playing'],
  [['playing', 'stopping'], 'playing'],
])('a scene whose clips are %j is %s', (playStates, state) => {
  expect(sceneView(rowOf(...playStates)).state).toBe(state);
});

test('a scene button tells a screen reader its state and its badge', () => {
  expect(
    sceneLabel({ name: 'Drop', style: 'techno' }, { state: 'playing', hasMismatch: true }),
  ).toBe('Launch Drop, Techno, playing, key or tempo mismatch');
});
