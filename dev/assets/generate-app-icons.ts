import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { SOS_COLORS } from '@dispatch/mobile/src/ui/tokens';
import sharp from 'sharp';

/** A map pin with an exclamation mark cut out, between radio waves. */
const MARK = `
  <path fill="white" fill-rule="evenodd" d="
    M0 -36 a25 25 0 0 1 25 25 c0 17 -15 34 -22.5 43.5 a3.2 3.2 0 0 1 -5 0 C-10 23 -25 6 -25 -11 a25 25 0 0 1 25 -25 z
    M-4.5 -20 a4.5 4.5 0 0 1 9 0 l-1.2 15 a3.3 3.3 0 0 1 -6.6 0 z
    M-4.4 6.5 a4.4 4.4 0 0 1 8.8 0 a4.4 4.4 0 0 1 -8.8 0 z" />
  <path fill="none" stroke="white" stroke-width="5" stroke-linecap="round" d="
    M32 -27 a36 36 0 0 1 0 32 M-32 -27 a36 36 0 0 0 0 32
    M42 -32 a47 47 0 0 1 0 42 M-42 -32 a47 47 0 0 0 0 42" />`;

const BACKGROUND = `
  <linearGradient id="red" x2="0" y2="1">
    <stop stop-color="${SOS_COLORS.light}" />
    <stop offset="1" stop-color="${SOS_COLORS.dark}" />
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#red)" />`;

function renderIcon(sizePx: number, markScale: number, background = ''): ReturnType<typeof sharp> {
  return sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100">
        ${background}<g transform="scale(${markScale}) translate(0 4)">${MARK}</g>
      </svg>`),
  );
}

const outputDirectory = fileURLToPath(new URL('../../mobile/assets/app', import.meta.url));
await mkdir(outputDirectory, { recursive: true });
// The App Store refuses an icon with an alpha channel.
await renderIcon(1024, 0.78, BACKGROUND).removeAlpha().toFile(`${outputDirectory}/icon.png`);
// Android may mask everything outside a central circle of 61% of the width.
await renderIcon(1024, 0.52).toFile(`${outputDirectory}/adaptive-icon.png`);
await renderIcon(96, 1).toFile(`${outputDirectory}/notification-icon.png`);
