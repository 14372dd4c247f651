import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as wait } from 'node:timers/promises';

import type { BundleUrls } from '@/src/download/bundleNetwork';
import type { BundleSource } from '@/src/download/modelBundle';

import type { HostBehaviour } from './hostBehaviour';

const LOOPBACK = '127.0.0.1';
const PIECE_BYTES = 65_536;
const OK = 200;
const PARTIAL_CONTENT = 206;
const NOT_FOUND = 404;

/** The browser preview is served from another port. */
const SHARED_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Range',
  'Access-Control-Expose-Headers': 'Content-Range',
  'Cache-Control': 'no-store',
};

/** Stands in for both hosts of the model file, at /primary and /mirror. */
export interface BundleServer {
  urls: BundleUrls;
  /** May be changed while the server runs. */
  behaviour: Record<BundleSource, HostBehaviour>;
  requests: { source: BundleSource; method?: string; range?: string }[];
  close(): void;
}

async function sendBody(
  response: ServerResponse,
  file: Uint8Array,
  range: [number, number],
  behaviour: HostBehaviour,
): Promise<void> {
  const { delayMs, stallAtByte = Infinity, cutAtByte = Infinity, fault } = behaviour;
  const [startByte, endByte] = range;
  const stopByte = Math.min(endByte, stallAtByte, cutAtByte);
  for (let byte = startByte; byte < stopByte && !response.destroyed; byte += PIECE_BYTES) {
    if (delayMs) await wait(delayMs);
    const piece = file.subarray(byte, Math.min(stopByte, byte + PIECE_BYTES));
    const sent = fault === 'wrongBytes' ? piece.map((value) => value + 1) : piece;
    await new Promise((flushed) => response.write(sent, flushed));
  }
  if (stopByte === endByte) response.end(fault === 'extraBytes' ? file : undefined);
  else if (stopByte === cutAtByte) response.socket?.end();
}

function answer(
  request: IncomingMessage,
  response: ServerResponse,
  file: Uint8Array,
  behaviour: HostBehaviour,
): void {
  const refusal = behaviour.status ?? (request.method === 'GET' ? behaviour.getStatus : undefined);
  const range = /^bytes=(\d+)-(\d+)$/.exec(request.headers.range ?? '');

  if (request.method === 'OPTIONS') {
    response.end();
  } else if (refusal !== undefined) {
    response.writeHead(refusal).end();
  } else if (behaviour.fault === 'htmlPage') {
    response.writeHead(OK, { 'Content-Type': 'text/html' }).end('<h1>Sign in to this network</h1>');
  } else if (request.method === 'HEAD') {
    response.writeHead(OK, { 'Content-Length': file.length }).end();
  } else if (!range || behaviour.fault === 'ignoresRange') {
    response.writeHead(OK, { 'Content-Length': file.length });
    void sendBody(response, file, [0, file.length], behaviour);
  } else {
    const [startByte, endByte] = [Number(range[1]), Math.min(file.length, Number(range[2]) + 1)];
    response.writeHead(PARTIAL_CONTENT, {
      'Content-Range': `bytes ${startByte}-${endByte - 1}/${file.length}`,
    });
    void sendBody(response, file, [startByte, endByte], behaviour);
  }
}

/** Listens on any free port. */
export async function startBundleServer(file: Uint8Array, host = LOOPBACK): Promise<BundleServer> {
  const behaviour: BundleServer['behaviour'] = { primary: {}, mirror: {} };
  const requests: BundleServer['requests'] = [];

  const server = createServer((request, response) => {
    const source = request.url?.slice(1);
    response.setHeaders(new Map(Object.entries(SHARED_HEADERS)));
    if (source !== 'primary' && source !== 'mirror')
      return void response.writeHead(NOT_FOUND).end();
    requests.push({ source, method: request.method, range: request.headers.range });
    answer(request, response, file, behaviour[source]);
  });
  await once(server.listen(0, host), 'listening');
  const origin = `http://${host}:${(server.address() as AddressInfo).port}`;

  return {
    urls: { primary: `${origin}/primary`, mirror: `${origin}/mirror` },
    behaviour,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
