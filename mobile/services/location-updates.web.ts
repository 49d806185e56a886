// A browser gives a hidden page no position, so pings go out only while the page is on show.

export function onLocationUpdate(): void {}

export async function startLocationUpdates(): Promise<void> {}

export async function stopLocationUpdates(): Promise<void> {}
