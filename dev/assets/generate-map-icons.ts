import { mkdir, readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { MAP_ICON_NAMES, MAP_ICON_SIZE_PX } from '@dispatch/mobile/src/features/map/map-icon-names';
import { THEMES } from '@dispatch/mobile/src/ui/tokens';
import sharp from 'sharp';

const outputDirectory = fileURLToPath(new URL('../../mobile/assets/map-icons', import.meta.url));

await mkdir(outputDirectory, { recursive: true });
for (const name of MAP_ICON_NAMES) {
  const svg = await readFile(
    new URL(import.meta.resolve(`lucide-static/icons/${name}.svg`)),
    'utf8',
  );
  for (const { scheme, colors } of Object.values(THEMES)) {
    await sharp(Buffer.from(svg.replaceAll('currentColor', colors.onFill)))
      .resize(MAP_ICON_SIZE_PX)
      .toFile(`${outputDirectory}/${name}-${scheme}.png`);
  }
}
