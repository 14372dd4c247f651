import { FILE_BYTES, passSeconds, startDownloadRig } from '@/test/downloadRig';
import { passTimeUntil } from '@/test/passTimeUntil';

const HALF = FILE_BYTES / 2;
const NEARLY_ALL = FILE_BYTES * 0.99;

let rig;
beforeEach(async () => {
  rig = await startDownloadRig();
});
afterEach(() => {
  rig.downloader.pause();
  rig.server.close();
});

const problem = () => rig.downloader.store.getState().problem;
const requestsTo = (source) => rig.server.requests.filter((request) => request.source === source);
const firstRangeFrom = (source) => requestsTo(source).find(({ range }) => range).range;
const untilReady = () => passTimeUntil(() => rig.bundle().status === 'ready');

/** Leaves a download hanging half way, with a healthy host for whatever request comes next. */
async function downloadHalf() {
  rig.server.behaviour.primary = { stallAtByte: HALF };
  void rig.downloader.start();
  await passTimeUntil(() => rig.bundle().downloadedBytes === HALF);
  rig.server.behaviour.primary = {};
  rig.server.requests.length = 0;
}

describe('with healthy hosts', () => {
  test('nothing is requested until the download is started', async () => {
    await rig.downloader.load();
    await passSeconds(5);

    expect(rig.server.requests).toEqual([]);
  });

  test('the size is asked for first, then the file in ranges', async () => {
    await rig.download();

    expect(rig.server.requests.map(({ method, range }) => range ?? method)).toEqual([
      'HEAD',
      'bytes=0-1048575',
      'bytes=1048576-2097151',
      'bytes=2097152-2499999',
    ]);
  });

  test('the file is verified before it is ready', async () => {
    const statuses = new Set();
    rig.downloader.store.subscribe(({ bundle }) => statuses.add(bundle.status));

    await rig.download();

    expect([...statuses]).toEqual(['downloading', 'verifying', 'ready']);
  });

  test('a ready model is still ready after a restart', async () => {
    await rig.download();

    await rig.restartApp();

    expect(rig.downloader.readyPath.getState()).toMatch(/\.onnx$/);
  });

  test('a ready model is not offered again after a restart', async () => {
    await rig.download();

    await rig.restartApp();

    expect(rig.notices.store.getState()).toEqual([]);
  });

  test('deleting the model leaves no file', async () => {
    await rig.download();

    await rig.downloader.deleteModel();

    expect([rig.documents.paths(), rig.downloader.readyPath.getState()]).toEqual([[], null]);
  });
});

describe('after an update that needs another model', () => {
  beforeEach(async () => {
    await rig.documents.write('model/older.onnx', 'weights');
    await rig.restartApp();
  });

  test('the older file is removed', () => {
    expect(rig.documents.paths()).toEqual([]);
  });

  test('a notice offers the download', async () => {
    const [notice] = rig.notices.store.getState();

    notice.action.run();
    await untilReady();

    expect(notice.message).toMatch(/new model/);
  });
});

describe('resuming', () => {
  test('a paused download goes on from its last byte', async () => {
    await downloadHalf();
    rig.downloader.pause();

    await rig.download();

    expect(firstRangeFrom('primary')).toMatch(`bytes=${HALF}-`);
    expect(rig.bundle().status).toBe('ready');
  });

  test('a restart at 50% goes on by itself from its last byte', async () => {
    await downloadHalf();

    await rig.restartApp();
    await untilReady();

    expect(firstRangeFrom('primary')).toMatch(`bytes=${HALF}-`);
  });

  test('a paused download stays paused after a restart', async () => {
    await downloadHalf();
    rig.downloader.pause();
    await passSeconds(1);

    await rig.restartApp();
    await passSeconds(5);

    expect(rig.bundle()).toMatchObject({ status: 'paused', downloadedBytes: HALF });
  });

  test('a host that ignores Range restarts the file', async () => {
    await downloadHalf();
    rig.downloader.pause();
    rig.server.behaviour.primary = { fault: 'ignoresRange' };

    await rig.download();

    expect(rig.bundle()).toMatchObject({ status: 'ready', source: 'primary' });
  });
});

describe('moving to the mirror', () => {
  test('the primary gets three tries', async () => {
    rig.server.behaviour.primary = { status: 503 };

    await rig.download();

    expect(requestsTo('primary')).toHaveLength(3);
  });

  test('a stall at 99% keeps the bytes', async () => {
    rig.server.behaviour.primary = { stallAtByte: NEARLY_ALL };

    await rig.download();

    expect(firstRangeFrom('mirror')).toBe(`bytes=${NEARLY_ALL}-${FILE_BYTES - 1}`);
  });

  test.each([
    [29, 'primary'],
    [31, 'mirror'],
  ])('after %i seconds of silence the source is the %s', async (seconds, source) => {
    await downloadHalf();

    await passSeconds(seconds);

    expect(rig.bundle().source).toBe(source);
  });

  test.each([
    ['a refusal', { status: 403 }],
    ['a stall', { stallAtByte: NEARLY_ALL }],
    ['a connection cut mid-range', { cutAtByte: HALF }],
    ['a 416', { getStatus: 416 }],
    ['an HTML page in place of the file', { fault: 'htmlPage' }],
  ])('%s on the primary ends in a verified file from the mirror', async (_name, behaviour) => {
    rig.server.behaviour.primary = behaviour;

    await rig.download();

    expect(rig.bundle()).toMatchObject({ status: 'ready', source: 'mirror' });
  });

  test.each([
    [
      'a body that never ends and ignores the abort signal, as on iOS',
      () => new ReadableStream(),
      {},
    ],
    ['a file of another size', () => 'small', { headers: { 'Content-Length': '5' } }],
    [
      'a range other than the one asked for',
      () => 'later',
      { status: 206, headers: { 'Content-Range': `bytes 5-9/${FILE_BYTES}` } },
    ],
  ])('the mirror takes over from %s', async (_name, makeBody, reply) => {
    const { fetch } = rig.network;
    rig.network.fetch = async (url, request) =>
      url === rig.server.urls.primary ? new Response(makeBody(), reply) : fetch(url, request);

    await rig.download();

    expect(rig.bundle()).toMatchObject({ status: 'ready', source: 'mirror' });
  });

  test('bytes beyond those promised never reach the file', async () => {
    rig.server.behaviour.primary = { fault: 'extraBytes' };

    await rig.download();

    expect(rig.bundle()).toMatchObject({ status: 'ready', downloadedBytes: FILE_BYTES });
  });
});

describe('time that is nobody’s fault', () => {
  test('offline, the download waits without a request', async () => {
    rig.network.isOnline.setState(false);

    void rig.downloader.start();
    await passSeconds(60);

    expect([rig.bundle().status, rig.server.requests]).toEqual(['downloading', []]);
  });

  test('a connection that came and went in the background is still waited for', async () => {
    rig.isInForeground.setState(false);
    void rig.downloader.start();
    await passSeconds(1);

    rig.network.isOnline.setState(false);
    rig.isInForeground.setState(true);
    await passSeconds(10);

    expect(rig.server.requests).toEqual([]);
  });

  test('a minute offline half way does not give up the primary', async () => {
    await downloadHalf();
    rig.network.isOnline.setState(false);
    await passSeconds(60);

    rig.network.isOnline.setState(true);
    await untilReady();

    expect(rig.bundle().source).toBe('primary');
  });

  test('a minute suspended is no stall', async () => {
    await downloadHalf();

    rig.isInForeground.setState(false);
    await passSeconds(60);

    expect(rig.bundle()).toMatchObject({ status: 'downloading', source: 'primary' });
  });
});

describe('failing', () => {
  test('three failures on the mirror end in Failed, with the reason', async () => {
    Object.assign(rig.server.behaviour, { primary: { status: 500 }, mirror: { status: 404 } });

    await rig.download();

    expect([rig.bundle().status, problem()]).toEqual([
      'failed',
      'The server answered with error 404.',
    ]);
  });

  test('a stall on both hosts ends in Failed, with the reason', async () => {
    const stall = { stallAtByte: NEARLY_ALL };
    Object.assign(rig.server.behaviour, { primary: stall, mirror: stall });

    await rig.download();

    expect([rig.bundle().status, problem()]).toEqual(['failed', 'The server stopped answering.']);
  });

  test('after a restart, a download that both hosts failed goes back to the primary', async () => {
    Object.assign(rig.server.behaviour, { primary: { cutAtByte: HALF }, mirror: { status: 404 } });
    await rig.download();
    await rig.restartApp();
    rig.server.behaviour.primary = {};

    await rig.download();

    expect(rig.bundle()).toMatchObject({ status: 'ready', source: 'primary' });
  });

  test('a wrong checksum deletes the file', async () => {
    rig.server.behaviour.primary = { fault: 'wrongBytes' };

    await rig.download();

    expect([rig.bundle().status, rig.documents.paths()]).toEqual(['failed', ['model/bundle.json']]);
  });

  test('Retry after a wrong checksum uses the other host', async () => {
    rig.server.behaviour.primary = { fault: 'wrongBytes' };
    await rig.download();

    await rig.download();

    expect(rig.bundle()).toMatchObject({ status: 'ready', source: 'mirror' });
  });

  test('Retry leaves out a primary that sent half a bad file', async () => {
    rig.server.behaviour.primary = { fault: 'wrongBytes', cutAtByte: HALF };
    await rig.download();

    await rig.download();

    expect(rig.bundle().status).toBe('ready');
  });

  test('too little free space refuses the download before any request', async () => {
    rig.documents.capacityBytes = FILE_BYTES;

    await rig.download();

    expect([problem(), rig.server.requests]).toEqual(['Free 0.1 GB to download the model', []]);
  });
});

describe('a disk that fills half way', () => {
  beforeEach(async () => {
    const unsubscribe = rig.downloader.store.subscribe(({ bundle }) => {
      if (bundle.downloadedBytes > HALF) rig.documents.fillUp();
    });
    await rig.download();
    unsubscribe();
  });

  test('ends in Failed, and says so', () => {
    expect([rig.bundle().status, problem()]).toEqual([
      'failed',
      expect.stringContaining('out of storage'),
    ]);
  });

  test('keeps the bytes for Retry', async () => {
    const keptBytes = rig.bundle().downloadedBytes;
    rig.documents.makeRoom();
    rig.server.requests.length = 0;

    await rig.download();

    expect(firstRangeFrom('primary')).toMatch(`bytes=${keptBytes}-`);
    expect([keptBytes > HALF, rig.bundle().status]).toEqual([true, 'ready']);
  });
});
