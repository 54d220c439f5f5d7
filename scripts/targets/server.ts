import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { build as bundle } from 'esbuild';
import manifest from '../../package.json';

/** Bundled CommonJS libraries still ask for `require`. */
const PROVIDE_REQUIRE =
  "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);";

/** Bundled, because npm ignores the `overrides` of an installed package. */
export async function build(folder: string) {
  await bundle({
    entryPoints: ['backend/src/cli.ts', 'backend/src/standIn.ts'],
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // These carry native code or WebAssembly, and are the package's only dependencies.
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    banner: { js: PROVIDE_REQUIRE },
    logLevel: 'warning',
  });
  cpSync('backend/src/db/migrations', join(folder, 'migrations'), { recursive: true });
}
