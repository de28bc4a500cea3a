/** A store build without the backend's address could never verify a purchase. */
module.exports = ({ config }) => {
  const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
  if (!backendUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_BACKEND_URL must be an https URL, got "${backendUrl ?? ''}". See docs/release.md.`,
    );
  }
  return config;
};
