const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** How Metro bundles the app, whichever project starts it. */
exports.metroConfigFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);

  // A module runs when it is first used, so a launch waits for no other screen's code or data.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: join(__dirname, 'src/theme/global.css'),
    configPath: join(projectRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
