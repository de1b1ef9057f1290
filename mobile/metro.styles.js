const { join } = require('node:path');

const { withNativeWind } = require('nativewind/metro');

/** Has Metro compile the app's Tailwind classes, whichever project bundles it. */
exports.withStyles = (config) =>
  withNativeWind(config, {
    input: join(__dirname, 'src/theme/global.css'),
    configPath: join(config.projectRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
