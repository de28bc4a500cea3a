import { readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';
import { z } from 'zod';

import { REPOSITORY_ROOT } from '../sources/contentPaths';
import { hashJson } from '../sources/fingerprint';

const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;

const lockfileSchema = z.object({
  packages: z.record(z.string(), z.object({ version: z.string().optional() })),
});

/**
 * Hashes the module `entryFile` (relative to the repository's root), every project module that it
 * imports and the versions of the packages that they import. Comments and types do not count.
 */
export async function fingerprintCode(entryFile: string): Promise<string> {
  const { outputFiles, metafile } = await build({
    entryPoints: [entryFile],
    absWorkingDir: REPOSITORY_ROOT,
    bundle: true,
    platform: 'node',
    packages: 'external',
    minifyWhitespace: true,
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  const lockfileText = readFileSync(path.join(REPOSITORY_ROOT, 'package-lock.json'), 'utf8');
  const { packages } = lockfileSchema.parse(JSON.parse(lockfileText));
  const packageVersions = Object.values(metafile.outputs)
    .flatMap((output) => output.imports)
    .map((imported) => PACKAGE_NAME_PATTERN.exec(imported.path)?.[0])
    .map((packageName) => packages[`node_modules/${packageName}`]?.version);
  return hashJson([outputFiles.map((file) => file.text), packageVersions]);
}
