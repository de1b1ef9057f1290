const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** How Metro bundles the app, whichever project starts it. */
exports.metroConfigFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);

  // Without `module`, the form resolvers bring a second, CommonJS copy of react-hook-form.
  config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

  // Leaves imports to Babel. Expo's own transform writes a getter function for every export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false },
  });

  return withNativeWind(config, {
    input: join(__dirname, 'src/theme/global.css'),
    configPath: join(projectRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
