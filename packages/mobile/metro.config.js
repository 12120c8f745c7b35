const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// The plugin's editor is this app with another root.
if (process.env.PLUGIN_EDITOR) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === './src/app' ? './src/plugin/editor' : name, platform);
}

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  inlineRem: 16,
});
