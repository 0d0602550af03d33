import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { finished } from 'node:stream';
import { text as readText } from 'node:stream/consumers';

import NetInfo from '@react-native-community/netinfo';

/** Takes the place of the server's response. `forwardRequest` lets the server process it first. */
type Fault = (
  response: http.ServerResponse,
  forwardRequest: () => Promise<http.IncomingMessage>,
) => unknown;

export function respondWithError(status: number, code = 'server_error'): Fault {
  return (response) => response.writeHead(status).end(JSON.stringify({ code }));
}

export function respondWithHtml(status: number): Fault {
  return (response) => response.writeHead(status).end('<html>Sign in to Guest Wi-Fi</html>');
}

/** A loopback proxy between the app and the test server. It carries no WebSocket. */
class FakeNetwork {
  /** Applies to every request. */
  fault?: Fault;
  /** Applies to the requests that post vitals, a note or a complaint. */
  entryFault?: Fault;
  /** The body of each such request that was sent while `fault` was not set. */
  entryBodies: string[] = [];
  private readonly server = http
    .createServer((request, response) => {
      this.handleRequest(request, response).catch(() => response.destroy());
    })
    .on('upgrade', (_request, socket) => socket.destroy());

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async startProxy(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  stopProxy(): void {
    this.server.close().closeAllConnections();
  }

  setAirplaneMode(isEnabled: boolean): void {
    this.fault = isEnabled ? (response) => response.destroy() : undefined;
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    listener({ isConnected: !isEnabled });
  }

  /** The server processes the next entry, but the app gets no response. */
  dropNextEntryResponse(): void {
    this.entryFault = async (response, forwardRequest) => {
      this.entryFault = undefined;
      await forwardRequest();
      response.destroy();
    };
  }

  private async handleRequest(request: http.IncomingMessage, response: http.ServerResponse) {
    const body = await readText(request);
    const isEntry = request.method === 'POST' && /\/(vitals|notes|complaints)$/.test(request.url!);
    if (isEntry && !this.fault) {
      this.entryBodies.push(body);
    }

    async function forwardRequest() {
      const { url, method, headers } = request;
      const options = { method, headers, agent: false };
      const serverRequest = http.request(`${process.env.TEST_API_URL}${url}`, options).end(body);
      const [serverResponse] = await once(serverRequest, 'response');
      // If the app's connection closes first, the unread body would hold this socket open.
      finished(response, () => serverResponse.destroy());
      return serverResponse;
    }

    const fault = this.fault ?? (isEntry ? this.entryFault : undefined);
    if (fault) {
      await fault(response, forwardRequest);
    } else {
      const serverResponse = await forwardRequest();
      serverResponse.pipe(response.writeHead(serverResponse.statusCode, serverResponse.headers));
    }
  }
}

let runningNetwork: FakeNetwork | undefined;

afterEach(() => runningNetwork?.stopProxy());

/** The network stops when the test ends. */
export async function startFakeNetwork(): Promise<FakeNetwork> {
  runningNetwork = new FakeNetwork();
  await runningNetwork.startProxy();
  return runningNetwork;
}
