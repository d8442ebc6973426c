import { findChromium } from '@dispatch/dev/browser/chromium';
import { exportPreview, servePreview } from '@dispatch/dev/browser/preview-build';

/** Set SKIP_PREVIEW_EXPORT=1 to reuse the last export while only tests change. */
export async function setup(project) {
  // Fails before the slow export when Chromium is missing.
  findChromium();
  if (!process.env.SKIP_PREVIEW_EXPORT) await exportPreview();
  const preview = await servePreview();
  project.provide('previewUrl', preview.url);
  return preview.stop;
}
