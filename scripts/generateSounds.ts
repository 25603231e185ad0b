// Synthesizes the reminder sounds, which the Xcode project also references. Requires SoX.
// Usage: npx tsx scripts/generateSounds.ts
import {execFileSync} from 'node:child_process';
import {sumBy} from 'es-toolkit';

const OUTPUT_DIRECTORY = 'android/app/src/main/res/raw';
const SAMPLE_RATE = 22050;
const DURATION_SECONDS = 7;
const ATTACK_SECONDS = 0.006;

type Sound = {
  /** Each is [frequency ratio, amplitude, decay time constant in seconds]. */
  partials: [number, number, number][];
  stepSeconds: number;
  /** One frequency per step, or null for a rest. The melody plays twice. */
  melody: (number | null)[];
};

// Age-related hearing loss mostly affects frequencies above 2 kHz, and phone speakers are weak
// below 500 Hz.
const [C5, D5, E5, G5, A5, C6] = [523.25, 587.33, 659.26, 783.99, 880, 1046.5];

const SOUNDS: Record<string, Sound> = {
  chime: {
    partials: [
      [1, 1, 0.7],
      [2, 0.25, 0.4],
      [3, 0.08, 0.2],
    ],
    stepSeconds: 0.42,
    melody: [C5, E5, G5, C6, null, null, null, null],
  },
  bell: {
    partials: [
      [0.5, 0.3, 1.8],
      [1, 1, 1.3],
      [1.004, 0.3, 1.3],
      [1.2, 0.3, 0.8],
      [1.5, 0.25, 0.7],
      [2, 0.6, 0.7],
      [2.67, 0.25, 0.3],
      [4.07, 0.1, 0.15],
    ],
    stepSeconds: 0.8,
    melody: [A5, D5, null, null],
  },
  marimba: {
    partials: [
      [1, 1, 0.2],
      [4, 0.3, 0.04],
      [9.9, 0.05, 0.01],
    ],
    stepSeconds: 0.2,
    melody: [
      G5,
      G5,
      E5,
      G5,
      A5,
      null,
      G5,
      null,
      E5,
      E5,
      D5,
      E5,
      C5,
      null,
      null,
      null,
    ],
  },
};

const calculateNoteSample = (
  {partials}: Sound,
  frequency: number,
  seconds: number,
): number =>
  Math.min(seconds / ATTACK_SECONDS, 1) *
  sumBy(
    partials,
    ([ratio, amplitude, decaySeconds]) =>
      amplitude *
      Math.exp(-seconds / decaySeconds) *
      Math.sin(2 * Math.PI * frequency * ratio * seconds),
  );

const synthesizeSound = (sound: Sound): Float32Array => {
  const notes = [...sound.melody, ...sound.melody].flatMap(
    (frequency, index) =>
      frequency === null
        ? []
        : [{frequency, startSeconds: index * sound.stepSeconds}],
  );
  const samples = Float32Array.from(
    {length: SAMPLE_RATE * DURATION_SECONDS},
    (_, index) =>
      sumBy(notes, ({frequency, startSeconds}) =>
        calculateNoteSample(
          sound,
          frequency,
          Math.max(index / SAMPLE_RATE - startSeconds, 0),
        ),
      ),
  );
  const peak = samples.reduce((maximum, sample) =>
    Math.max(maximum, Math.abs(sample)),
  );
  // Half of full scale leaves headroom for the reverb.
  return samples.map(sample => sample / peak / 2);
};

for (const [name, sound] of Object.entries(SOUNDS)) {
  const input = `-t f32 -r ${SAMPLE_RATE} -c 1 -`;
  const output = `-b 16 -e signed ${OUTPUT_DIRECTORY}/${name}.wav`;
  const effects = `reverb 25 fade h 0 ${DURATION_SECONDS} 1 norm -1`;
  execFileSync('sox', `--no-dither ${input} ${output} ${effects}`.split(' '), {
    input: synthesizeSound(sound),
  });
}
