import { documentsWithModel } from '@/test/documentsWithModel';
import { openTestSession } from '@/test/openTestSession';

jest.useFakeTimers();

const neverAnswer = () => new Promise(() => undefined);
const refuse = () => Promise.reject(new Error('Bad graph'));
const networkThat = (run) => async () => ({ run, release: async () => undefined });

describe.each([
  ['fails to load', refuse, /could not be loaded.*Bad graph/],
  ['never finishes loading', neverAnswer, /could not be loaded.*20 seconds/],
  ['fails to run', networkThat(refuse), /stopped working.*Bad graph/],
  ['never finishes a run', networkThat(neverAnswer), /stopped working.*20 seconds/],
])('with a downloaded model that %s', (_fault, load, reason) => {
  async function tapDrums() {
    const services = { documents: documentsWithModel(), inference: { load } };
    const app = await openTestSession({ services });
    void app.session.generation.fillPad({ row: 0, col: 0 });
    await jest.advanceTimersByTimeAsync(60_000);
    return app;
  }

  test('the preview engine makes the clip', async () => {
    const { session } = await tapDrums();

    expect(session.project.getState().clips).toMatchObject([
      { state: 'loaded', source: 'preview' },
    ]);
  });

  test('the reason is kept for Settings', async () => {
    const { core } = await tapDrums();

    expect(core.engineStatus.getState().modelProblem).toMatch(reason);
  });
});
