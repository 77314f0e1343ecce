import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, XML } from 'expo/config-plugins';

const RULES = { exclude: { $: { domain: 'file', path: '.' } } };

/** Android 11 and earlier read the first resource; later versions read the second. */
const RESOURCES = [
  { attribute: 'fullBackupContent', name: 'backup_rules', xml: { 'full-backup-content': RULES } },
  {
    attribute: 'dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': RULES } },
  },
];

/**
 * Excludes the downloaded catalog and media from Android's Auto Backup, which backs up nothing,
 * including the learner's progress, once an app's data exceeds 25 MB.
 */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    for (const { attribute, name, xml } of RESOURCES) {
      application.$[`android:${attribute}`] = `@xml/${name}`;
      if (modConfig.modRequest.introspect) continue;
      await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
    }
    return modConfig;
  });

export default withBackupRules;
