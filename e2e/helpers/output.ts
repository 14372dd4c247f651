import type { Page } from '@playwright/test';

/** Runs in the page, and puts an analyser beside whatever is connected to the speakers. */
const TAP_THE_OUTPUT = `{
  const connect = AudioNode.prototype.connect;
  let analyser;
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) {
      analyser = new AnalyserNode(this.context, { fftSize: 16384 });
      connect.call(this, analyser);
    }
    return connect.call(this, target, ...rest);
  };
  window.readOutputPeak = () => {
    if (analyser?.context.state !== 'running') return 0;
    const samples = new Float32Array(analyser.fftSize);
    analyser.getFloatTimeDomainData(samples);
    return Math.max(...samples.map(Math.abs));
  };
}`;

/** Call it before the page is opened. */
export async function listenToOutput(page: Page): Promise<void> {
  await page.addInitScript(TAP_THE_OUTPUT);
}

/** The peak of the last third of a second at the speakers, where 1 is full scale. */
export function outputPeak(page: Page): Promise<number> {
  return page.evaluate('readOutputPeak()');
}
