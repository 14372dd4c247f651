import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Development builds hold the default tag themselves. */
const TAG = 'padbloom';

export function keepAwake(isNeeded: boolean): void {
  void (isNeeded ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG));
}
