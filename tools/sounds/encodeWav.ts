const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;

/** Encodes `samples`, each in [-1, 1], as a mono 16-bit PCM WAV file. */
export function encodeWav(samples: number[], sampleRate: number): Buffer {
    const dataBytes = samples.length * BYTES_PER_SAMPLE;
    const buffer = Buffer.alloc(HEADER_BYTES + dataBytes);

    buffer.write('RIFF', 0);
    buffer.writeUInt32LE(buffer.length - 8, 4);
    buffer.write('WAVEfmt ', 8);
    buffer.writeUInt32LE(16, 16); // Size of the format chunk
    buffer.writeUInt16LE(1, 20); // PCM
    buffer.writeUInt16LE(1, 22); // Channel count
    buffer.writeUInt32LE(sampleRate, 24);
    buffer.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
    buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
    buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
    buffer.write('data', 36);
    buffer.writeUInt32LE(dataBytes, 40);

    samples.forEach((sample, index) => {
        buffer.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), HEADER_BYTES + index * BYTES_PER_SAMPLE);
    });
    return buffer;
}
