/** The server that serves the web app also serves its API. */
export function getServerUrl(): string {
  return window.location.origin;
}
