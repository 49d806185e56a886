// expo-notifications shows nothing in a browser, so the app's own notice stands in.

export async function prepareNotices(): Promise<void> {}

export async function showSystemNotice(): Promise<boolean> {
  return false;
}

export async function clearSystemNotices(): Promise<void> {}
