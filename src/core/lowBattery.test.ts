import { isLowBattery } from './lowBattery';

const unplugged = { level: 0.8, isCharging: false, isPowerSaverOn: false };

test.each([
  ['19% unplugged is low', { level: 0.19 }, true],
  ['20% unplugged is not low', { level: 0.2 }, false],
  ['5% on the charger is not low', { level: 0.05, isCharging: true }, false],
  ['the power saver counts as low at any level', { isPowerSaverOn: true }, true],
  ['an unknown level is not low', { level: -1 }, false],
])('%s', (_title, power, expected) => {
  expect(isLowBattery({ ...unplugged, ...power })).toBe(expected);
});
