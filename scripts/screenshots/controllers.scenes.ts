import { button } from '@/e2e/helpers/app';

import type { WalkThrough } from './scene';

/** Runs in the page, as Web MIDI with sockets that a scene can plug devices into. */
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

export const walkThrough: WalkThrough = async (page, capture) => {
  await page.addInitScript(SCRIPTED_MIDI);
  await page.goto('/controllers');
  await page.getByText('No controllers connected').waitFor();
  await capture('controllers-empty');

  await page.evaluate("plugIn('Launchpad MK2'); plugIn('Keystation 49')");
  await button(page, 'Test, Launchpad MK2').click();
  await page.evaluate("sendMidi('Launchpad MK2', [0x90, 72, 127])");
  await capture('controllers');
};
