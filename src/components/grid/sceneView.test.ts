import { sceneView } from './sceneView';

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
