import sharp from 'sharp';
import { VIEWPORTS } from '../browser/browser-phone';
import { OUTPUT_DIRECTORY } from '../screenshots/run-scenario';

const CAPTURE_NAMES = [
  'en-light-phone/flow-1-home',
  'en-light-phone/countdown-running',
  'en-dark-phone/queue-typhoon',
  'en-dark-phone/assignment-new',
  'en-light-phone/tracking-en-route',
];
const GAP_PX = 24;
const { width, height } = VIEWPORTS.phone;

function drawFrame(attributes: string): Buffer {
  return Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="32" ${attributes}/></svg>`,
  );
}

const screens = await Promise.all(
  CAPTURE_NAMES.map((name) =>
    sharp(`${OUTPUT_DIRECTORY}/${name}.png`)
      .composite([
        { input: drawFrame('fill="none" stroke="#8A93A3" stroke-width="3"') },
        { input: drawFrame('fill="black"'), blend: 'dest-in' },
      ])
      .toBuffer(),
  ),
);
await sharp({
  create: {
    width: screens.length * (width + GAP_PX) - GAP_PX,
    height,
    channels: 4,
    background: 'transparent',
  },
})
  .composite(screens.map((input, index) => ({ input, top: 0, left: index * (width + GAP_PX) })))
  .toFile('docs/screens.png');
