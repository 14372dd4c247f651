import { lockAsync } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { keepPhonesUpright } from './orientation';

jest.mock('react-native', () => ({ Platform: { OS: 'android' }, Dimensions: {} }));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: { PORTRAIT_UP: 'upright' },
}));

function locksOn(screen) {
  lockAsync.mockClear();
  Dimensions.get = () => screen;
  keepPhonesUpright();
  return lockAsync.mock.calls.flat();
}

test('an Android phone is turned upright, even if it starts on its side', () => {
  expect(locksOn({ width: 844, height: 390 })).toEqual(['upright']);
});

test('an Android tablet is left to rotate', () => {
  expect(locksOn({ width: 600, height: 960 })).toEqual([]);
});
