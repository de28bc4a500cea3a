import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { LOCAL_RECEIPT } from '@/dev/standIns/localReceipt';

const MAX_BUNDLED_BYTES = 15_000_000;
const exportDirectory = process.argv[2];
const readExportedFile = (filePath) => fs.readFileSync(path.join(exportDirectory, filePath));
const { fileMetadata } = JSON.parse(readExportedFile('metadata.json'));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = JSON.parse(readExportedFile(`${bundle}.map`));
  const files = [bundle, ...new Set(assets.map((asset) => asset.path))].map(readExportedFile);
  const byteCount = files.reduce((total, file) => total + file.length, 0);

  assert.ok(
    sources.includes('/modules/store-billing/index.ts'),
    `${platform}: the store billing module is not bundled`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
    `${platform}: modules from dev/ or test/ are bundled`,
  );
  assert.ok(
    !files.some((file) => file.includes(LOCAL_RECEIPT)),
    `${platform}: the local receipt is bundled`,
  );
  assert.ok(
    byteCount <= MAX_BUNDLED_BYTES,
    `${platform}: ${byteCount} bytes exceed ${MAX_BUNDLED_BYTES}`,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(1)} MB of code, fonts and free pack, with no stand-in`,
  );
}
