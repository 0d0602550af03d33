import axios from 'axios';

/** Submits the provider's login form as a browser would, and returns the resulting deep link. */
export async function submitLoginForm(authorizationUrl: string, formBody: string): Promise<string> {
  const browser = axios.create({ maxRedirects: 0, validateStatus: (status) => status === 302 });
  const callbackUrl = (await browser.post(authorizationUrl, formBody)).headers.location;
  return (await browser.get(callbackUrl)).headers.location;
}
