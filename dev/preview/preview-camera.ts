import { PICTURE_SIZE } from '@dispatch/dev/demo-media/picture-parts';
import { FAKE_VIDEO_DURATION_MS, type FakeCamera } from '@dispatch/dev/fakes/fake-media';

const FRAME_INTERVAL_MS = 100;
const ZOOM_PER_FRAME = 1.004;

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

/** Records a slow zoom into `image`. */
function recordVideo(context: CanvasRenderingContext2D, image: HTMLImageElement): Promise<Blob> {
  const recorder = new MediaRecorder(context.canvas.captureStream(), { mimeType: 'video/mp4' });
  const frameTimer = setInterval(() => {
    context.scale(ZOOM_PER_FRAME, ZOOM_PER_FRAME);
    context.drawImage(image, 0, 0);
  }, FRAME_INTERVAL_MS);
  recorder.start();
  setTimeout(() => recorder.stop(), FAKE_VIDEO_DURATION_MS);
  return new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) => {
      clearInterval(frameTimer);
      resolve(new Blob([data], { type: 'video/mp4' }));
    };
  });
}

export const previewCamera: FakeCamera = async (svg, kind) => {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const context = Object.assign(document.createElement('canvas'), PICTURE_SIZE).getContext('2d');
  if (!context) throw new Error('The browser provides no 2d canvas context');
  context.drawImage(image, 0, 0);
  return kind === 'photo'
    ? context.canvas.toDataURL('image/jpeg', 0.7)
    : readAsDataUri(await recordVideo(context, image));
};
