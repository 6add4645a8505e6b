const fs = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

// AsyncStorage's default on Android is 6 MB, which holds about 14,000 tasks.
const DATABASE_SIZE_MB = 256;

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withIosBackup(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return modConfig;
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withAndroidBackupAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withAndroidBackupRules(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const xmlDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/res/xml",
      );
      await fs.cp(path.join(__dirname, "backup-rules"), xmlDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

/**
 * Raises AsyncStorage's capacity and includes its data in device backups.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withTaskStorage(config) {
  return withPlugins(config, [
    withDatabaseSize,
    withIosBackup,
    withAndroidBackupAttributes,
    withAndroidBackupRules,
  ]);
};
