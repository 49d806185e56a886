/** `npm run faults` sets this, to repeat each fault and each fuzz many more times. */
export const FULL_COUNT = process.env.FAULTS === 'full';
