const LOW_LEVEL = 0.2;

interface Power {
  /** From 0 to 1, or negative where the device cannot tell. */
  level: number;
  isCharging: boolean;
  isPowerSaverOn: boolean;
}

export function isLowBattery({ level, isCharging, isPowerSaverOn }: Power): boolean {
  return isPowerSaverOn || (level >= 0 && level < LOW_LEVEL && !isCharging);
}
