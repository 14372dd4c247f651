import * as Battery from 'expo-battery';
import { createStore } from 'zustand/vanilla';

import { isLowBattery } from '@/src/core/lowBattery';
import type { ReadonlyStore } from '@/src/work/stores';

/** Android reports the level only as it crosses the system's own low mark, so it is polled. */
const POLL_EVERY_MS = 60_000;

export function watchLowBattery(): ReadonlyStore<boolean> {
  const isBatteryLow = createStore<boolean>(() => false);

  async function refresh(): Promise<void> {
    const { batteryLevel, batteryState, lowPowerMode } = await Battery.getPowerStateAsync();
    isBatteryLow.setState(
      isLowBattery({
        level: batteryLevel,
        isCharging: batteryState === Battery.BatteryState.CHARGING,
        isPowerSaverOn: lowPowerMode,
      }),
    );
  }

  Battery.addBatteryStateListener(refresh);
  Battery.addLowPowerModeListener(refresh);
  setInterval(refresh, POLL_EVERY_MS);
  void refresh();
  return isBatteryLow;
}
