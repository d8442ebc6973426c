import { build } from 'esbuild';
import packageJson from './package.json';

// Workspace packages are TypeScript source, so they are bundled; other dependencies stay external.
await build({
  entryPoints: { main: 'src/main.ts', 'remux-video': 'src/features/media/remux-video.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@dispatch/')),
  logLevel: 'info',
});
