import { open } from 'node:fs/promises';

const MIN_BOX_SIZE_BYTES = 8;
/** A box whose 32-bit size is 1 has a 64-bit size after its type. */
const LARGE_BOX_HEADER_SIZE_BYTES = 16;

/**
 * True when the media data or the track index of an MP4 or QuickTime file ends beyond the file.
 * mediabunny reads such a file as a shorter video, without an error.
 */
export async function isMp4Truncated(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { size: fileSizeBytes } = await file.stat();
    const header = Buffer.alloc(LARGE_BOX_HEADER_SIZE_BYTES);
    for (let offset = 0; offset + MIN_BOX_SIZE_BYTES <= fileSizeBytes;) {
      await file.read(header, 0, header.length, offset);
      const shortSize = header.readUInt32BE(0);
      const boxSizeBytes = shortSize === 1 ? Number(header.readBigUInt64BE(8)) : shortSize;
      // Size 0 marks a last box that runs to the end of the file.
      if (boxSizeBytes < MIN_BOX_SIZE_BYTES) return false;
      offset += boxSizeBytes;
      if (offset > fileSizeBytes) return ['mdat', 'moov'].includes(header.toString('latin1', 4, 8));
    }
    return false;
  } finally {
    await file.close();
  }
}
