import type { Page } from '@playwright/test';

/** Runs in the page, as Web MIDI with sockets that devices can be plugged into. */
const SCRIPTED_MIDI = `{
  const access = { inputs: new Map(), outputs: new Map() };
  navigator.requestMIDIAccess = async () => access;
  window.plugIn = (name, send = () => {}) => {
    access.inputs.set(name, { name, state: 'connected' });
    access.outputs.set(name, { name, state: 'connected', send });
    access.onstatechange();
  };
  window.unplug = (name) => {
    access.inputs.delete(name);
    access.outputs.delete(name);
    access.onstatechange();
  };
  window.sendMidi = (name, data) => access.inputs.get(name).onmidimessage({ data });
}`;

/**
 * Call before the app loads. The page then has `plugIn(name, send)`, where `send` takes what the
 * app sends to the device, `unplug(name)` and `sendMidi(name, bytes)`.
 */
export async function scriptMidi(page: Page): Promise<void> {
  await page.addInitScript(SCRIPTED_MIDI);
}
