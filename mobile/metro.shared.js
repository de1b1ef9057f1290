const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** How Metro bundles the app, whichever project starts it. */
exports.metroConfigFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);

  return withNativeWind(config, {
    input: join(__dirname, 'src/theme/global.css'),
    configPath: join(projectRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
