export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this app was built");
  return serverUrl.replace(/\/+$/, "");
}
