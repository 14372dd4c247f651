import { UNLIT, type Light } from './lights';
import type { MidiBytes } from './midiDriver';
import type { Button, Control, Profile } from './profiles/profile';

/** Push wants time for each command, and other drivers give it this much. */
const BETWEEN_COMMANDS_MS = 10;
const AFTER_MODE_CHANGE_MS = 100;
const BETWEEN_PAINTS_MS = 33;
const TICK_MS = 250;
const AFTER_FAILED_SEND_MS = 2000;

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
  let stage: 'stopped' | 'entering' | 'painting' = 'stopped';
  let nextStep: ReturnType<typeof setTimeout> | undefined;
  let isPaintDue = false;

  function after(delayMs: number, step: () => void): void {
    clearTimeout(nextStep);
    nextStep = setTimeout(step, delayMs);
  }

  /** After a failed send nobody knows the controller's mode or lights, so all is sent again. */
  async function sendOrStartOver(messages: MidiBytes[]): Promise<void> {
    const wasSent = await send(messages);
    if (wasSent || stage === 'stopped') return;
    stage = 'entering';
    after(AFTER_FAILED_SEND_MS, takeOver);
  }

  function sendChanges(tick: number): void {
    const changes = profile.buttons.flatMap((button) => {
      const messages = profile.light(button, lightOf(button.control, tick), tick);
      if (shown.get(button) === String(messages)) return [];
      shown.set(button, String(messages));
      return messages;
    });
    if (changes.length > 0) void sendOrStartOver(changes);
  }

  function paint(): void {
    isPaintDue = false;
    sendChanges(Math.floor(Date.now() / TICK_MS));
    if (!profile.animatesItself || isAnimating()) after(TICK_MS - (Date.now() % TICK_MS), paint);
  }

  function enter([command, ...rest]: MidiBytes[]): void {
    void sendOrStartOver([command]);
    if (rest.length > 0) return after(BETWEEN_COMMANDS_MS, () => enter(rest));
    after(AFTER_MODE_CHANGE_MS, () => {
      stage = 'painting';
      paint();
    });
  }

  function takeOver(): void {
    stage = 'entering';
    shown.clear();
    enter(profile.enter);
  }

  function stop(): void {
    stage = 'stopped';
    clearTimeout(nextStep);
  }

  return {
    stop,
    takeOver,
    handBack() {
      stop();
      void send([
        ...profile.buttons.flatMap((button) => profile.light(button, UNLIT, 0)),
        ...profile.leave,
      ]);
    },
    repaintSoon() {
      if (stage !== 'painting' || isPaintDue) return;
      isPaintDue = true;
      after(BETWEEN_PAINTS_MS, paint);
    },
  };
}
