import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/**
 * Keeps the Android activity when the system's font scale changes. When the activity is
 * destroyed, expo-speech shuts its engine down until the process restarts.
 */
const withFontScaleChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const changes = new Set(activity.$['android:configChanges']?.split('|')).add('fontScale');
    activity.$['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });

export default withFontScaleChanges;
