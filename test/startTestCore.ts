import type { Core } from '@/src/core/core';
import type { Services } from '@/src/core/services';
import { startCore } from '@/src/core/startCore';
import { SETTINGS_PATH, type Preferences } from '@/src/storage/settings';

import { FakeGenerationEngine } from './fakes/fakeGenerationEngine';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';

export interface TestCoreOptions {
  /** Services to use in place of the fakes. */
  services?: Partial<Services>;
  /** Model setup has been seen and pre-generation is off, unless these say otherwise. */
  preferences?: Partial<Preferences>;
  /** Clips come from the fake engine unless this is set. */
  withRealEngine?: boolean;
}

export interface TestCore {
  core: Core;
  fakes: FakeServices;
  engine: FakeGenerationEngine;
  /** The messages now showing. */
  messages(): string[];
}

/** The real app without its screens, on fakes. */
export async function startTestCore(options: TestCoreOptions = {}): Promise<TestCore> {
  const fakes = createFakeServices();
  const services = { ...fakes, ...options.services };
  if ((await services.documents.sizeBytes(SETTINGS_PATH)) === null) {
    const preferences = { hasSeenModelSetup: true, pregenerationOn: false, ...options.preferences };
    await services.documents.write(SETTINGS_PATH, JSON.stringify(preferences));
  }

  const engine = new FakeGenerationEngine();
  const core = await startCore(services, options.withRealEngine ? undefined : engine);
  return {
    core,
    fakes,
    engine,
    messages: () => core.notices.store.getState().map(({ message }) => message),
  };
}
