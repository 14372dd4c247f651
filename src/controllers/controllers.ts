import { createStore } from 'zustand/vanilla';

import { subscribeToPadViews } from '@/src/actions/padView';
import { explain } from '@/src/notices/explain';
import type { Notices } from '@/src/notices/notices';
import { followSession } from '@/src/session/followSession';
import type { Session } from '@/src/session/session';
import type { FileStore } from '@/src/storage/fileStore';
import type { ReadonlyStore } from '@/src/work/stores';

import { connect, type Connection, type ControllerStatus } from './connection';
import { listenToMidi } from './midi';
import type { MidiDevice, MidiDriver } from './midiDriver';
import type { MidiMessage } from './midiMessages';
import { profileByInquiryReply, profileByName } from './profiles/detect';
import type { Profile } from './profiles/profile';
import { createSavedDevices } from './savedDevices';

interface ControllersState {
  /** Every device seen since the app started, in the order first plugged in. */
  devices: ControllerStatus[];
  /** Why MIDI cannot be used at all. */
  problem: string | null;
}

export interface Controllers {
  store: ReadonlyStore<ControllersState>;
  start(): Promise<void>;
  setChannel(id: string, channel: number): Promise<void>;
  /** Tests one device, or with null none. */
  test(id: string | null): void;
}

interface ControllersNeeds {
  driver: MidiDriver;
  documents: FileStore;
  notices: Notices;
  session: ReadonlyStore<Session | null>;
  isInForeground: ReadonlyStore<boolean>;
}

export function createControllers({
  driver,
  documents,
  notices,
  session,
  isInForeground,
}: ControllersNeeds): Controllers {
  const store = createStore<ControllersState>(() => ({ devices: [], problem: null }));
  const savedDevices = createSavedDevices(documents);
  const connectionsBySystemId = new Map<string, Connection>();
  const connections = (): Connection[] => [...connectionsBySystemId.values()];
  const connectionOf = (id: string): Connection | undefined =>
    connections().find(({ status }) => status.getState().id === id);

  // The system may end a silent background app without warning, so that is when modes are left.
  const isAppInCharge = (): boolean =>
    isInForeground.getState() || session.getState()?.playback.store.getState().isRunning === true;
  let wasAppInCharge = isAppInCharge();

  function refreshModes(): void {
    wasAppInCharge = isAppInCharge();
    for (const connection of connections()) connection.refreshMode();
  }

  function followGrid(): void {
    if (isAppInCharge() !== wasAppInCharge) refreshModes();
    for (const connection of connections()) connection.repaintSoon();
  }

  function list(status: ControllerStatus): void {
    const byId = new Map(store.getState().devices.map((device) => [device.id, device]));
    store.setState({ devices: [...byId.set(status.id, status).values()] });
  }

  function unusedId(deviceName: string): string {
    const name = deviceName.trim() || 'MIDI device';
    let id = name;
    for (let count = 2; connectionOf(id); count += 1) id = `${name} (${count})`;
    return id;
  }

  function plugIn(device: MidiDevice, profile: Profile | undefined): void {
    const id = unusedId(device.name);
    const connection = connect({ driver, session, isAppInCharge }, device, profile, {
      id,
      channel: savedDevices.channelOf(id),
    });
    connectionsBySystemId.set(device.id, connection);
    connection.status.subscribe((status) => connectionOf(id) === connection && list(status));
    list(connection.status.getState());
  }

  function unplug(device: MidiDevice): void {
    connectionsBySystemId.get(device.id)?.close();
    connectionsBySystemId.delete(device.id);
  }

  function receive(device: MidiDevice, message: MidiMessage): void {
    const connection = connectionsBySystemId.get(device.id);
    const isUnknown = connection?.status.getState().kind === 'generic';
    const profile = isUnknown && message.type === 'sysEx' && profileByInquiryReply(message.bytes);
    if (!profile) return connection?.receive(message);
    unplug(device);
    plugIn(device, profile);
  }

  return {
    store,
    async start() {
      await savedDevices.load().catch(() =>
        notices.show({
          tone: 'problem',
          message: 'Your keyboards’ channel filters could not be read, so every channel plays.',
        }),
      );
      followSession(session, subscribeToPadViews, followGrid);
      isInForeground.subscribe((hasReturned) => (hasReturned ? refreshModes() : followGrid()));
      listenToMidi(driver, {
        onConnect: (device) => plugIn(device, profileByName(device.name)),
        onDisconnect: unplug,
        onMessage: receive,
        onUnavailable: (error) => store.setState({ problem: explain(error) }),
      });
    },
    async setChannel(id, channel) {
      const connection = connectionOf(id);
      if (!connection) return;
      connection.setChannel(channel);
      await savedDevices.save(connection.status.getState()).catch((error: unknown) =>
        notices.show({
          tone: 'problem',
          message: `The channel could not be saved. ${explain(error)}`,
        }),
      );
    },
    test(id) {
      for (const connection of connections())
        connection.setTesting(connection.status.getState().id === id);
    },
  };
}
