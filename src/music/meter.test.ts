import { beatStartSteps, stepsPerBar } from './meter';

test.each([
  ['3/4', 12],
  ['4/4', 16],
  ['6/8', 12],
  ['7/8', 14],
])('a bar of %s has %d sixteenths', (meter, steps) => {
  expect(stepsPerBar(meter)).toBe(steps);
});

test.each([
  ['3/4', '2+2+2', [0, 4, 8]],
  ['6/8', '3+3', [0, 6]],
  ['7/8', '2+2+3', [0, 4, 8]],
])('%s groups its eighths %s', (meter, _, starts) => {
  expect(beatStartSteps(meter)).toEqual(starts);
});
