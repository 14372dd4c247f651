import { UNLIT, type Light } from './lights';
import type { MidiBytes } from './midiDriver';
import type { Button, Control, Profile } from './profiles/profile';

/** Push drops commands that come closer together than this. */
const BETWEEN_COMMANDS_MS = 10;
const AFTER_MODE_CHANGE_MS = 100;
const BETWEEN_PAINTS_MS = 33;
const TICK_MS = 250;

/** Keeps one controller's lights in step with the app, sending only what has changed. */
export interface Painter {
  /** Puts the controller in the app's mode, then paints every light. */
  takeOver(): void;
  /** Darkens the controller and gives it its own mode back. */
  handBack(): void;
  repaintSoon(): void;
  /** For a controller that is gone. */
  stop(): void;
}

interface PainterNeeds {
  profile: Profile;
  lightOf(control: Control, tick: number): Light;
  /** Whether `lightOf` depends on the tick just now. */
  isAnimating(): boolean;
  /** Resolves with whether the messages were sent. */
  send(messages: MidiBytes[]): Promise<boolean>;
}

export function createPainter({ profile, lightOf, isAnimating, send }: PainterNeeds): Painter {
  const shown = new Map<Button, string>();
  let isInMode = false;
  let nextStep: ReturnType<typeof setTimeout> | undefined;
  let isPaintDue = false;

  function after(delayMs: number, step: () => void): void {
    clearTimeout(nextStep);
    nextStep = setTimeout(step, delayMs);
  }

  async function sendChanges(tick: number): Promise<void> {
    const changes = profile.buttons.flatMap((button) => {
      const messages = profile.light(button, lightOf(button.control, tick), tick);
      if (shown.get(button) === String(messages)) return [];
      shown.set(button, String(messages));
      return messages;
    });
    // After a failed send nobody knows what is lit, so the next paint sends everything.
    if (changes.length > 0 && !(await send(changes))) shown.clear();
  }

  function paint(): void {
    isPaintDue = false;
    void sendChanges(Math.floor(Date.now() / TICK_MS));
    if (!profile.animatesItself || isAnimating()) after(TICK_MS - (Date.now() % TICK_MS), paint);
  }

  function enter([command, ...rest]: MidiBytes[]): void {
    void send([command]);
    if (rest.length > 0) return after(BETWEEN_COMMANDS_MS, () => enter(rest));
    after(AFTER_MODE_CHANGE_MS, () => {
      isInMode = true;
      paint();
    });
  }

  function stop(): void {
    isInMode = false;
    shown.clear();
    clearTimeout(nextStep);
  }

  return {
    stop,
    takeOver() {
      stop();
      enter(profile.enter);
    },
    handBack() {
      stop();
      void send([
        ...profile.buttons.flatMap((button) => profile.light(button, UNLIT, 0)),
        ...profile.leave,
      ]);
    },
    repaintSoon() {
      if (!isInMode || isPaintDue) return;
      isPaintDue = true;
      after(BETWEEN_PAINTS_MS, paint);
    },
  };
}
