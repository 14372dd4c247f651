import { formatBytes, formatCount, formatDuration, joinDetails } from '@/src/components/format';
import type { BitDepth } from '@/src/dsp/pcm';
import type { ExportPlan } from '@/src/export/exportPlan';

const HZ_PER_KILOHERTZ = 1000;

export function formatSampleRate(sampleRateHz: number): string {
  return `${sampleRateHz / HZ_PER_KILOHERTZ} kHz`;
}

export function formatBitDepth(bitDepth: BitDepth): string {
  return `${bitDepth}-bit`;
}

/** "3 WAV files · 1:04 · 55.3 MB". */
export function describePlan({ files, framesPerFile, bytesPerFile, choices }: ExportPlan): string {
  return joinDetails(
    formatCount(files.length, 'WAV file'),
    formatDuration(framesPerFile / choices.sampleRateHz),
    formatBytes(files.length * bytesPerFile),
  );
}
