import { createStore } from 'zustand/vanilla';

import { clamp } from '@/src/music/numbers';
import { GRID_ROWS } from '@/src/project/limits';
import type { Session } from '@/src/session/session';
import type { ReadonlyStore } from '@/src/work/stores';

import { gridLight } from './gridLights';
import { UNLIT, type Light } from './lights';
import type { MidiBytes, MidiDevice, MidiDriver } from './midiDriver';
import type { MidiMessage } from './midiMessages';
import { createPainter, type Painter } from './painter';
import { pressControl } from './pressControl';
import { pressedOnController, pressedOnKeyboard } from './presses';
import { DEVICE_INQUIRIES } from './profiles/detect';
import type { Control, Profile } from './profiles/profile';
import type { ControllerDevice } from './savedDevices';
import { testPatternLight } from './testPattern';

/** A device as the screens show it. */
export interface ControllerStatus extends ControllerDevice {
  /** The model, or "MIDI keyboard". */
  label: string;
  problem: 'cannotOpen' | 'cannotLight' | null;
  /** The rows of the grid that it shows. Only an APC40 has fewer than all. */
  firstRow: number;
  rowCount: number;
  /** During a test, presses are shown and do not reach the grid. */
  isTesting: boolean;
  lastPressed: Control | null;
}

/** One plugged-in device. Without a profile it is a keyboard. */
export interface Connection {
  status: ReadonlyStore<ControllerStatus>;
  receive(message: MidiMessage): void;
  setChannel(channel: number): void;
  setTesting(isTesting: boolean): void;
  /**
   * Puts it in the app's mode and repaints it, or gives it its own mode back. It is not opened
   * until the app is in charge, since it may have been plugged in for another app, and one that
   * could not be opened is tried again.
   */
  refreshMode(): void;
  repaintSoon(): void;
  close(): void;
}

export interface ConnectionNeeds {
  driver: MidiDriver;
  session: ReadonlyStore<Session | null>;
  isAppInCharge(): boolean;
}

export function connect(
  { driver, session, isAppInCharge }: ConnectionNeeds,
  device: MidiDevice,
  profile: Profile | undefined,
  saved: Pick<ControllerDevice, 'id' | 'channel'>,
): Connection {
  const status = createStore<ControllerStatus>(() => ({
    ...saved,
    kind: profile?.kind ?? 'generic',
    label: profile?.label ?? 'MIDI keyboard',
    connected: true,
    problem: null,
    firstRow: 0,
    rowCount: profile?.rows ?? GRID_ROWS,
    isTesting: false,
    lastPressed: null,
  }));
  let painter: Painter | undefined;
  let needsOpening = true;

  function onGrid(control: Control): Control {
    return 'row' in control
      ? { ...control, row: control.row + status.getState().firstRow }
      : control;
  }

  function lightOf(control: Control, tick: number): Light {
    const { isTesting, lastPressed } = status.getState();
    if (isTesting) return testPatternLight(onGrid(control), tick, lastPressed);
    const open = session.getState();
    return open ? gridLight(open, onGrid(control)) : UNLIT;
  }

  function trySending(portIndex: number, messages: MidiBytes[]): Promise<boolean> {
    return driver.send(device.id, portIndex, messages).then(
      () => true,
      () => false,
    );
  }

  function refreshMode(): void {
    if (!isAppInCharge()) painter?.handBack();
    else if (needsOpening) openDevice();
    else painter?.takeOver();
  }

  function openDevice(): void {
    needsOpening = false;
    status.setState({ problem: null });
    (profile ? openController(profile) : openKeyboard()).catch(() => {
      needsOpening = true;
      status.setState({ problem: 'cannotOpen' });
    });
  }

  async function openController(known: Profile): Promise<void> {
    await driver.open(device.id, [known.portIndex]);
    if (!status.getState().connected) return;
    painter = createPainter({
      profile: known,
      lightOf,
      isAnimating: () => status.getState().isTesting,
      async send(messages) {
        const wasSent = await trySending(known.portIndex, messages);
        const problem = wasSent ? null : 'cannotLight';
        if (problem !== status.getState().problem) status.setState({ problem });
        return wasSent;
      },
    });
    refreshMode();
  }

  /** It is asked what it is, in case it is a controller whose name gives nothing away. */
  async function openKeyboard(): Promise<void> {
    await driver.open(
      device.id,
      device.ports.map(({ index }) => index),
    );
    const writable = device.ports.find((port) => port.canWrite);
    if (writable) await trySending(writable.index, DEVICE_INQUIRIES);
  }

  function receive(message: MidiMessage): void {
    const { channel, firstRow, rowCount, isTesting } = status.getState();
    const pressed = profile
      ? pressedOnController(profile, message)
      : pressedOnKeyboard(channel, message);
    const open = session.getState();
    // Notes played into another app reach this one too, and must not fill or launch its pads.
    if (!pressed || !isAppInCharge()) return;
    if (isTesting) status.setState({ lastPressed: onGrid(pressed) });
    else if (pressed.type === 'moveRows')
      status.setState({ firstRow: clamp(firstRow + pressed.by, 0, GRID_ROWS - rowCount) });
    else if (open) pressControl(open, onGrid(pressed));
  }

  status.subscribe(() => painter?.repaintSoon());
  refreshMode();

  return {
    status,
    receive,
    refreshMode,
    repaintSoon: () => painter?.repaintSoon(),
    setChannel: (channel) => status.setState({ channel }),
    setTesting: (isTesting) => status.setState({ isTesting, lastPressed: null }),
    close() {
      painter?.stop();
      status.setState({ connected: false, isTesting: false });
      // Closing a device that has been pulled out may fail, and then there is nothing left to close.
      driver.close(device.id).catch(() => undefined);
    },
  };
}
