import type { MemoryFileStore } from './fakes/memoryFileStore';
import { startTestCore, type TestCore } from './startTestCore';

/** Launches the app again on the files as they are now, with no chance to save first. */
export async function restartOn(before: MemoryFileStore): Promise<TestCore> {
  const documents = before.afterRestart();
  const app = await startTestCore({ services: { documents } });
  return { ...app, fakes: { ...app.fakes, documents } };
}
