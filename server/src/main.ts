import { GOOGLE } from './features/auth/provider';
import { runUntilStopped } from './process';
import { buildServer } from './server';
import { readSettings, serverSettings } from './settings';

runUntilStopped(async () => {
  const settings = readSettings(serverSettings, process.env);

  const { app } = await buildServer({
    dataDir: settings.DATA_DIR,
    publicUrl: settings.PUBLIC_URL,
    identity: {
      ...GOOGLE,
      clientId: settings.GOOGLE_CLIENT_ID,
      clientSecret: settings.GOOGLE_CLIENT_SECRET,
    },
  });

  await app.listen({ host: settings.HOST, port: settings.PORT });

  return () => app.close();
});
