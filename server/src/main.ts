import { GOOGLE } from './features/auth/provider';
import type { ServerOptions } from './options';
import { runUntilStopped } from './process';
import { buildServer } from './server';
import { readSettings, type ServerSettings, serverSettings } from './settings';

function optionsFrom(settings: ServerSettings): ServerOptions {
  const { APPLE_TEAM_ID: teamId, ANDROID_CERT_FINGERPRINTS: fingerprints } = settings;

  return {
    dataDir: settings.DATA_DIR,
    publicUrl: settings.PUBLIC_URL,
    identity: {
      ...GOOGLE,
      clientId: settings.GOOGLE_CLIENT_ID,
      clientSecret: settings.GOOGLE_CLIENT_SECRET,
    },
    operator: {
      name: settings.OPERATOR_NAME,
      email: settings.OPERATOR_EMAIL,
      address: settings.OPERATOR_ADDRESS,
    },
    storeUrls: { ios: settings.APP_STORE_URL, android: settings.PLAY_STORE_URL },
    linkedApps: {
      ios: teamId ? { teamId, bundleId: settings.IOS_BUNDLE_ID } : undefined,
      android: fingerprints && { fingerprints, packageName: settings.ANDROID_PACKAGE },
    },
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL,
  };
}

runUntilStopped(async () => {
  const settings = readSettings(serverSettings, process.env);
  const { app } = await buildServer(optionsFrom(settings));

  if (!settings.APPLE_TEAM_ID) {
    app.log.warn('APPLE_TEAM_ID is not set, so links open in the browser on iPhones');
  }
  if (!settings.ANDROID_CERT_FINGERPRINTS) {
    app.log.warn('ANDROID_CERT_FINGERPRINTS is not set, so links open in the browser on Android');
  }

  await app.listen({ host: settings.HOST, port: settings.PORT });

  return () => app.close();
});
