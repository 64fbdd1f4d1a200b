const {withAppDelegate} = require('expo/config-plugins');

const LAUNCH_RETURN_STATEMENT =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUSION_STATEMENTS = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)

`;

/** Keeps the document directory, which holds the queued photos, out of iOS backups. expo-file-system has no API for it. */
module.exports = function withoutDocumentsBackup(config) {
  return withAppDelegate(config, modConfig => {
    const {contents} = modConfig.modResults;
    if (contents.includes(EXCLUSION_STATEMENTS)) return modConfig;
    if (!contents.includes(LAUNCH_RETURN_STATEMENT)) {
      throw new Error(`AppDelegate.swift does not contain "${LAUNCH_RETURN_STATEMENT.trim()}"`);
    }
    modConfig.modResults.contents = contents.replace(LAUNCH_RETURN_STATEMENT, `${EXCLUSION_STATEMENTS}$&`);
    return modConfig;
  });
};
