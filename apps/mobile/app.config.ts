import type { ConfigContext } from 'expo/config';
import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Expo sets NODE_ENV when it bundles for release; EAS sets EAS_BUILD_PROFILE on its builders. */
function isReleaseBuild(): boolean {
  const buildProfile = process.env.EAS_BUILD_PROFILE;
  return buildProfile ? buildProfile !== 'development' : process.env.NODE_ENV === 'production';
}

/** Validates the build environment and returns the configuration of app.json. */
export default function getAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (isReleaseBuild() && !httpsUrlSchema.safeParse(apiUrl).success) {
    throw new Error(
      'EXPO_PUBLIC_API_URL must be an https URL in a release build, ' +
        `but is ${apiUrl ? `"${apiUrl}"` : 'not set'}. See docs/releasing.md.`,
    );
  }
  return config;
}
