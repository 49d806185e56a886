// Writes the three scan verdict tones. Run it again only to change how they sound.
import { writeFileSync } from 'node:fs';

const RATE = 22_050;
const FADE_SECONDS = 0.008;

/** Each tone is a list of [hertz, seconds]; 0 Hz is a rest. They differ in rhythm too, for noisy floors. */
const TONES = {
  right: [
    [1320, 0.06],
    [1760, 0.09],
  ],
  warning: [
    [880, 0.1],
    [0, 0.05],
    [880, 0.1],
  ],
  wrong: [
    [330, 0.16],
    [0, 0.03],
    [247, 0.28],
  ],
};

function samplesOf([hertz, seconds]) {
  return Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    const angle = 2 * Math.PI * hertz * time;
    const fade = Math.min(1, time / FADE_SECONDS, (seconds - time) / FADE_SECONDS);
    // The third harmonic carries the low notes on a phone's small speaker.
    return Math.round(fade * (Math.sin(angle) + Math.sin(3 * angle) / 3) * 28_000);
  });
}

/** 16-bit mono PCM. */
function wav(samples) {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, 44 + index * 2));
  return file;
}

for (const [name, notes] of Object.entries(TONES)) {
  writeFileSync(new URL(`../mobile/assets/sounds/${name}.wav`, import.meta.url), wav(notes.flatMap(samplesOf)));
}
