import type { Meters } from './audioEngine';
import type { Analyser } from './webAudio';

/** A little more than one frame of a 60 Hz screen, so that no peak falls between two readings. */
export const METER_FRAMES = 1024;

export interface MeterPoints {
  columnMeters: Analyser[];
  masterMeter: Analyser;
  scope: Analyser;
}

/** Reads the graph's analysers, or silence while `livePoints` has none to give. */
export function createMeters(livePoints: () => MeterPoints | undefined): Meters {
  const latest = new Float32Array(METER_FRAMES);

  function peakOf(analyser: Analyser | undefined): number {
    if (!analyser) return 0;
    analyser.getFloatTimeDomainData(latest);
    let peak = 0;
    for (let frame = 0; frame < METER_FRAMES; frame += 1) {
      const sample = latest[frame];
      if (sample > peak) peak = sample;
      else if (-sample > peak) peak = -sample;
    }
    return peak;
  }

  return {
    columnPeak: (col) => peakOf(livePoints()?.columnMeters[col]),
    masterPeak: () => peakOf(livePoints()?.masterMeter),
    readWaveform(samples) {
      samples.fill(0);
      livePoints()?.scope.getFloatTimeDomainData(samples);
    },
    readSpectrum(decibels) {
      decibels.fill(-Infinity);
      livePoints()?.scope.getFloatFrequencyData(decibels);
    },
  };
}
