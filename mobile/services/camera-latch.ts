const LEFT_FRAME_MS = 1200;
const SAME_FRAME_MS = 120;
const GRACE_MS = 400;

export interface CodeTaker {
  wants(code: string): boolean;
  take(code: string): void;
}

/**
 * Turns a camera's stream of sightings into scans. A code counts once until it has left the frame. An
 * unwanted one waits a moment, and is forgiven if a wanted code shares the frame, as on a carton.
 */
export function createCameraLatch(taker: () => CodeTaker | undefined): (code: string) => void {
  const inView = new Map<string, { seenAt: number; state: 'taken' | 'judged' | 'bystander' }>();
  let takenSeenAt = -Infinity;

  return (code) => {
    const now = Date.now();
    for (const [each, { seenAt }] of inView) if (now - seenAt > LEFT_FRAME_MS) inView.delete(each);
    const known = inView.get(code);
    const sighting = known ?? { seenAt: now, state: 'bystander' };
    sighting.seenAt = now;
    inView.set(code, sighting);
    if (sighting.state === 'taken') takenSeenAt = now;
    // A label beside the one just taken must not answer the next step by itself.
    if (sighting.state !== 'bystander' || now - takenSeenAt < (known ? GRACE_MS : SAME_FRAME_MS)) return;
    if (taker()?.wants(code)) {
      [sighting.state, takenSeenAt] = ['taken', now];
      taker()?.take(code);
    } else if (!known) {
      setTimeout(() => {
        if (takenSeenAt >= now || sighting.state !== 'bystander') return;
        sighting.state = 'judged';
        taker()?.take(code);
      }, GRACE_MS);
    }
  };
}
