/** Starts at the first screen, as a phone does. The current URL could repeat the error. */
export async function reloadApp(): Promise<void> {
  location.assign('/');
}
