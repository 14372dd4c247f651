import { startDownloadRig } from '@/test/downloadRig';
import { passTimeUntil } from '@/test/passTimeUntil';

/** Enough to arrive in several pieces. */
const FILE_BYTES = 300_000;

let rig;
beforeEach(async () => {
  rig = await startDownloadRig(FILE_BYTES);
});
afterEach(() => rig.server.close());

test.each([
  ['cut off', 'cutOffAtChange'],
  ['with the disk filling', 'fullFromChange'],
])(
  '%s at each file operation, the next launch ends with the model and no stray file',
  async (_name, fault) => {
    await rig.download();
    const { changeCount } = rig.documents;

    for (let change = 0; change < changeCount; change += 1) {
      await rig.downloader.deleteModel();
      await rig.restartApp();
      rig.documents[fault] = rig.documents.changeCount + change;
      await rig.download();

      await rig.restartApp();
      void rig.downloader.start();
      await passTimeUntil(() => rig.bundle().status === 'ready');

      expect(rig.documents.paths().filter((path) => path !== 'model/bundle.json')).toEqual([
        expect.stringMatching(/\.onnx$/),
      ]);
    }
  },
);
