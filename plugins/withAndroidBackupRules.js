const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android backs up nothing once an app's data exceeds 25 MB, so the cloud gets only the records
// and the settings (AsyncStorage's database). A transfer between two phones has no such limit.
const CLOUD_RULES = `
  <include domain="file" path="databases/records.db" />
  <include domain="file" path="databases/records.db-wal" />
  <include domain="database" path="." />
`;

const RESOURCE_FILES = {
  'backup_rules.xml': `<full-backup-content>${CLOUD_RULES}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${CLOUD_RULES}</cloud-backup></data-extraction-rules>`,
};

async function writeResourceFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const [fileName, xml] of Object.entries(RESOURCE_FILES)) {
    await writeFile(
      path.join(directory, fileName),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return config;
}

function referenceResourceFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeResourceFiles]),
    referenceResourceFiles,
  );
};
