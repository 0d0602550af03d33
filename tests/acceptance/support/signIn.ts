import { screen } from '@testing-library/react-native';

import { fetchLatestCode } from '../../support/hospital';
import { pressButton, typeText } from './actions';

/** Requests a code for `mobile` and types it, to sign in or to link the number. */
export async function verifyMobile(mobile: string) {
  await typeText('Mobile number', mobile);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await typeText('6-digit code', await fetchLatestCode(mobile));
}
