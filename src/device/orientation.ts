import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions, Platform } from 'react-native';

/** Android's own line between phones and tablets. */
const TABLET_SHORT_SIDE_POINTS = 600;

/** On iOS app.json says this for each kind of device. Android's manifest cannot. */
export function keepPhonesUpright(): void {
  const { width, height } = Dimensions.get('screen');
  if (Platform.OS === 'android' && Math.min(width, height) < TABLET_SHORT_SIDE_POINTS) {
    void lockAsync(OrientationLock.PORTRAIT_UP);
  }
}
