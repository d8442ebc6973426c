import sharp from 'sharp';

const photosBySvg = new Map<string, Promise<Buffer>>();

/** Renders one of the demo pictures as a JPEG, once: its filters are slow. */
export function renderPhoto(svg: string): Promise<Buffer> {
  const photo = photosBySvg.get(svg) ?? sharp(Buffer.from(svg)).jpeg().toBuffer();
  photosBySvg.set(svg, photo);
  return photo;
}
