const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR = "    let delegate = ReactNativeDelegate()";
const EXCLUSION = `    var databaseDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite")
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)

`;

/** Keeps expo-sqlite's directory out of iCloud backups, for which no Expo module has an option. */
module.exports = function withoutDatabaseBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (!appDelegate.contents.includes(EXCLUSION)) {
      appDelegate.contents = appDelegate.contents.replace(ANCHOR, EXCLUSION + ANCHOR);
    }
    return modConfig;
  });
};
