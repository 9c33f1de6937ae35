import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';

import { createCertificate } from './createCertificate';

const HOST = '127.0.0.1';
const SERVER_NAME = 'localhost';

/** Starts a loopback server, and returns a `fetch` that trusts its certificate and records URLs. */
export async function startHttpsServer(handleRequest: RequestListener) {
  const { cert, key } = createCertificate(SERVER_NAME);
  const server = https.createServer({ cert, key }, handleRequest).listen(0, HOST);
  await once(server, 'listening');

  // Node 20's own fetch cannot be given a certificate authority at run time.
  const fetch = jest.fn(async (url, { signal, headers }) => {
    const options = { signal, headers, ca: cert, servername: SERVER_NAME, agent: false };
    const [response] = await once(https.get(url, options), 'response');
    return {
      status: response.statusCode,
      headers: new Headers(response.headers),
      body: Readable.toWeb(response),
    };
  });

  async function stopServer() {
    server.closeAllConnections();
    await new Promise((resolve) => server.close(resolve));
  }

  return { origin: `https://${HOST}:${server.address().port}`, fetch, stopServer };
}
