import type { Page } from '@playwright/test';

/** Runs in the page, as Web MIDI with sockets that devices can be plugged into. */
const SCRIPTED_MIDI = `{
  const access = { inputs: new Map(), outputs: new Map() };
  navigator.requestMIDIAccess = async () => access;
  window.plugIn = (name) => {
    access.inputs.set(name, { name, state: 'connected' });
    access.outputs.set(name, { name, state: 'connected', send() {} });
    access.onstatechange();
  };
  window.sendMidi = (name, data) => access.inputs.get(name).onmidimessage({ data });
}`;

/** Call before the app loads. The page then has `plugIn(name)` and `sendMidi(name, bytes)`. */
export async function scriptMidi(page: Page): Promise<void> {
  await page.addInitScript(SCRIPTED_MIDI);
}
