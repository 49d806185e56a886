/** The stored form of a time, which sorts as text. */
export function iso(time: number | string = Date.now()): string {
  return new Date(time).toISOString();
}
