import type { ServerResponse } from 'node:http';

import { screen } from '@testing-library/react-native';

import type { Account } from '../../support/hospital';
import { pressButton } from '../support/actions';
import { launchApp } from '../support/app';
import { startFakeNetwork } from '../support/FakeNetwork';

export const UNCONFIRMED_MESSAGE = /^The server did not confirm this/;
export const CONFLICT_MESSAGE = /^Someone has already changed this/;
export const EARLIER_ATTEMPT_MESSAGE = /^An earlier try was already saved/;

const WRITE_REQUEST_PATTERN = /^(POST|PATCH|PUT|DELETE) /;

let network: Awaited<ReturnType<typeof startFakeNetwork>>;

export async function launchBehindProxy(account?: Account, initialUrl?: string) {
  network = await startFakeNetwork();
  return { network, ...(await launchApp({ account, initialUrl, apiUrl: network.url })) };
}

/** The server processes the next request that matches `METHOD /path`, but no response arrives. */
export function dropNextResponse(requestPattern = WRITE_REQUEST_PATTERN, onDrop?: () => void) {
  network.fault = async (response: ServerResponse, forwardRequest) => {
    const serverResponse = await forwardRequest();
    if (requestPattern.test(`${response.req.method} ${response.req.url}`)) {
      network.fault = undefined;
      onDrop?.();
      response.destroy();
    } else {
      serverResponse.pipe(response.writeHead(serverResponse.statusCode!, serverResponse.headers));
    }
  };
}

export async function pressAndLoseResponse(buttonName: string | RegExp) {
  dropNextResponse();
  await pressButton(buttonName);
  await screen.findByText(UNCONFIRMED_MESSAGE);
}
