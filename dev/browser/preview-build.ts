import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';
import { PREVIEW_DIRECTORY, runExpoExport } from './expo-cli';

const OUTPUT_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist');
const MAPLIBRE_FILES = ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs', 'maplibre-gl.css'];

/** maplibre-gl loads its worker from a URL, outside the bundle. */
export async function copyMapLibreFiles(): Promise<void> {
  const packageDirectory = dirname(
    createRequire(import.meta.url).resolve('maplibre-gl/package.json'),
  );
  for (const name of MAPLIBRE_FILES) {
    await cp(
      join(packageDirectory, 'dist', name),
      join(PREVIEW_DIRECTORY, 'public/maplibre', name),
    );
  }
}

export async function exportPreview(): Promise<void> {
  await copyMapLibreFiles();
  await runExpoExport(PREVIEW_DIRECTORY, [
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
}

/** Serves the last export on loopback. */
export async function servePreview(): Promise<{ url: string; stop(): Promise<void> }> {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  app.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html'));
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}
