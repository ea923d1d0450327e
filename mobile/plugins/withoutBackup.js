const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const withAndroidXmlResource = require('./withAndroidXmlResource');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// Since Android 12, allowBackup="false" no longer stops a transfer to another device.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// AsyncStorage excludes its own directory. Photos and signatures are in Documents.
const EXCLUDE_DOCUMENTS_SWIFT = `    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsURL.setResourceValues(documentsValues)`;

/** Keeps records and their images out of iCloud, Google and device-to-device backups. */
module.exports = function withoutBackup(config) {
  const withRules = withAndroidXmlResource(config, {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: DATA_EXTRACTION_RULES,
  });
  return withAppDelegate(withRules, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      tag: 'rowpad-exclude-documents-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
