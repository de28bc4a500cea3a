import { generateKeyPairSync, type KeyPairKeyObjectResult } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { rootCertificates } from 'node:tls';

/** Writes generated key files into `directory` and returns valid environment variables. */
export function writeSettingsFixture(directory: string) {
  function writeFixtureFile(fileName: string, contents = ''): string {
    const filePath = path.join(directory, fileName);
    writeFileSync(filePath, contents);
    return filePath;
  }

  const appleKey = exportPrivateKey(generateKeyPairSync('ec', { namedCurve: 'P-256' }));
  const serviceAccount = {
    client_email: 'verifier@example.com',
    private_key: exportPrivateKey(generateKeyPairSync('rsa', { modulusLength: 2048 })),
  };
  return {
    DATABASE_URL: 'postgres://database.invalid/tingshuo',
    PACK_DIRECTORY: directory,
    PACK_BASE_URL: 'https://cdn.example.com/packs/',
    TRUSTED_PROXY_COUNT: '0',
    APPLE_APP_ID: '1234567890',
    APPLE_ISSUER_ID: '00000000-1111-2222-3333-444444444444',
    APPLE_KEY_ID: 'ABCDEFGHIJ',
    APPLE_PRIVATE_KEY_FILE: writeFixtureFile('key.p8', appleKey),
    APPLE_ROOT_CERTIFICATE_FILES: writeFixtureFile('root.pem', rootCertificates[0]),
    GOOGLE_SERVICE_ACCOUNT_FILE: writeFixtureFile('account.json', JSON.stringify(serviceAccount)),
  };
}

function exportPrivateKey({ privateKey }: KeyPairKeyObjectResult): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}
