import { PALETTE, PALETTE_OFF, type Light } from '../lights';
import type { MidiBytes } from '../midiDriver';

import { setValue, type Address } from './profile';

export type SteadyLook = 'off' | 'dim' | 'bright';

/** A steady colour, which also ends any animation. */
export function steadyColour(
  address: Address,
  colour: Light['colour'],
  look: SteadyLook,
): MidiBytes {
  return setValue(address, look === 'off' ? PALETTE_OFF : PALETTE[colour][look]);
}

/** The bright colour, sent on the channel that selects an animation. */
export function animatedColour(
  address: Address,
  colour: Light['colour'],
  channel: number,
): MidiBytes {
  return setValue(address, PALETTE[colour].bright, channel);
}
