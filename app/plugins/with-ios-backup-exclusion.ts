import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_HANDLER_START = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUSION_CODE = `    var backupExclusion = URLResourceValues()
    backupExclusion.isExcludedFromBackup = true
    var documentsDirectory = URL.documentsDirectory
    do {
      try documentsDirectory.setResourceValues(backupExclusion)
    } catch {
      NSLog("Failed to exclude the documents directory from backups: %@", error.localizedDescription)
    }

`;

export function addBackupExclusion(appDelegateSource: string): string {
  if (appDelegateSource.includes(EXCLUSION_CODE)) return appDelegateSource;
  if (!LAUNCH_HANDLER_START.test(appDelegateSource)) {
    throw new Error('appDelegateSource has no didFinishLaunchingWithOptions method');
  }
  return appDelegateSource.replace(LAUNCH_HANDLER_START, (signature) => signature + EXCLUSION_CODE);
}

/**
 * Excludes the documents directory, which holds the database, from backups. iOS has no manifest key for this, and no
 * Expo module sets the attribute. The app's other files are in the cache directory, which iOS never backs up.
 */
const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });

export default withIosBackupExclusion;
