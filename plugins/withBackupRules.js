const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** The directory of src/device/files/fileStore.ts, which holds recordings and packs. */
const EXCLUDE_RULE = '<exclude domain="file" path="local/" />';

const RULE_FILES = {
  // Android 11 and older.
  'backup_rules.xml': `<full-backup-content>${EXCLUDE_RULE}</full-backup-content>`,
  // Android 12 and newer.
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_RULE}</cloud-backup>
  <device-transfer>${EXCLUDE_RULE}</device-transfer>
</data-extraction-rules>`,
};

async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(outputDirectory, { recursive: true });
  for (const [fileName, rules] of Object.entries(RULE_FILES)) {
    await fs.writeFile(
      path.join(outputDirectory, fileName),
      `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
    );
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Keeps recordings and packs out of Android backups. The database and settings stay in. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referenceRuleFiles);
