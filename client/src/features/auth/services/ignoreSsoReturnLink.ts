const SSO_RETURN_LINK_PATTERN = /(^|\/)sign-in\?(code|error)=/;

/** Android also delivers the return link to the router, which must stay on the waiting screen. */
export function ignoreSsoReturnLink({ path, initial }: { path: string; initial: boolean }) {
  return !initial && SSO_RETURN_LINK_PATTERN.test(path) ? null : path;
}
