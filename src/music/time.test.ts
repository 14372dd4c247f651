import { barsToFrames, secondsPerBar } from './time';

test.each([
  ['4/4', 2],
  ['3/4', 1.5],
  ['6/8', 1.5],
  ['7/8', 1.75],
])('at 120 BPM a bar of %s lasts %d seconds', (meter, seconds) => {
  expect(secondsPerBar({ bpm: 120, meter })).toBe(seconds);
});

test('an hour of bars that are no whole number of frames ends on the hour', () => {
  const barsInAnHour = (133 * 60) / 4;
  expect(barsToFrames(barsInAnHour, { bpm: 133, meter: '4/4' })).toBe(3600 * 48_000);
});
