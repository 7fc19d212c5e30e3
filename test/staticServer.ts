import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import handleRequest from 'serve-handler';

/** Serves a single-page app on a free loopback port until the process exits. Returns its origin. */
export async function serveDirectory(directory: string): Promise<string> {
  const options = {
    public: directory,
    cleanUrls: false,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => handleRequest(request, response, options));
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
