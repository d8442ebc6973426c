import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

export const VIDEO_LOCATION_TAG = '+09.7844+125.4899/';

/** An AVC decoder configuration record with one sequence and one picture parameter set. */
const AVC_DESCRIPTION = Buffer.from('0142001effe100096742001e95a8280f6401000468ce3880', 'hex');

export function createImage(width = 400, height = 200) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

export function createPhoto() {
  return createImage().jpeg().toBuffer();
}

/** A QuickTime file with a location tag and one frame a second. Its frames cannot be decoded. */
export async function createVideo({
  durationSeconds = 2,
  frameSizeBytes = 1000,
  fastStart = false,
} = {}) {
  const target = new BufferTarget();
  const output = new Output({ format: new MovOutputFormat({ fastStart }), target });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source);
  output.setMetadataTags({ raw: { '©xyz': VIDEO_LOCATION_TAG } });
  await output.start();

  const frame = Buffer.alloc(frameSizeBytes, 0x65);
  frame.writeUInt32BE(frameSizeBytes - 4);
  const decoderConfig = {
    codec: 'avc1.42001e',
    codedWidth: 640,
    codedHeight: 480,
    description: AVC_DESCRIPTION,
  };
  for (let second = 0; second < durationSeconds; second++) {
    await source.add(new EncodedPacket(frame, 'key', second, 1), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(target.buffer);
}
