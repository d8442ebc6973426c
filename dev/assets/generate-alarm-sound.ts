import { mkdir, writeFile } from 'node:fs/promises';

const SAMPLE_RATE_HZ = 16_000;
const SAMPLE_SIZE_BYTES = 2;
const MAX_AMPLITUDE = 30_000;
const TONE_DURATION_S = 0.25;
const FADE_DURATION_S = 0.01;
/** Small speakers are loud around 1 kHz. A frequency of 0 is a pause. */
const TONE_FREQUENCIES_HZ = [1175, 880, 1175, 880, 1175, 880, 0, 0];
const REPEAT_COUNT = 3;

function createTone(frequencyHz: number): Buffer {
  const sampleCount = TONE_DURATION_S * SAMPLE_RATE_HZ;
  const samples = Buffer.alloc(sampleCount * SAMPLE_SIZE_BYTES);
  for (let index = 0; index < sampleCount; index++) {
    const timeS = index / SAMPLE_RATE_HZ;
    const gain = Math.min(1, Math.min(timeS, TONE_DURATION_S - timeS) / FADE_DURATION_S);
    const phase = 2 * Math.PI * frequencyHz * timeS;
    const level = Math.sin(phase) + Math.sin(3 * phase) / 3;
    samples.writeInt16LE(Math.round(MAX_AMPLITUDE * gain * level), index * SAMPLE_SIZE_BYTES);
  }
  return samples;
}

/** The RIFF header of mono 16-bit PCM, which both platforms accept as a notification sound. */
function createWaveHeader(dataSizeBytes: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + dataSizeBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * SAMPLE_SIZE_BYTES, 28);
  header.writeUInt16LE(SAMPLE_SIZE_BYTES, 32);
  header.writeUInt16LE(SAMPLE_SIZE_BYTES * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSizeBytes, 40);
  return header;
}

const pattern = Buffer.concat(TONE_FREQUENCIES_HZ.map(createTone));
const data = Buffer.concat(Array.from({ length: REPEAT_COUNT }, () => pattern));
const outputDirectory = new URL('../../mobile/assets/sounds/', import.meta.url);
await mkdir(outputDirectory, { recursive: true });
await writeFile(
  new URL('alarm.wav', outputDirectory),
  Buffer.concat([createWaveHeader(data.length), data]),
);
