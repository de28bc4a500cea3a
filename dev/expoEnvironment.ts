/** The environment for Expo's CLI: offline, without telemetry, and pointing at the dev server. */
export function createExpoEnvironment(serverPort: number): NodeJS.ProcessEnv {
  return {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort),
  };
}
