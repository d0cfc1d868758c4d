const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-sqlite keeps databases in Documents/SQLite, which iCloud backs up unless it is excluded.
const SWIFT_SOURCE = `\
    var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite")
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)`;

module.exports = function excludeDatabaseFromBackup(appConfig) {
  return withAppDelegate(appConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-database-from-backup',
      src: config.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return config;
  });
};
