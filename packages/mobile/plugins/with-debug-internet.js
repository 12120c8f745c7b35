const { join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;
const INTERNET = 'android.permission.INTERNET';

async function allowInternet(path) {
  const document = await readAndroidManifestAsync(path);
  const asked = document.manifest['uses-permission'] ?? [];
  document.manifest['uses-permission'] = [
    ...asked.filter(({ $ }) => $['android:name'] !== INTERNET),
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await writeAndroidManifestAsync(path, document);
}

/** The main manifest removes the internet permission. Debug builds need it back, to reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of ['debug', 'debugOptimized']) {
        await allowInternet(join(sources, buildType, 'AndroidManifest.xml'));
      }
      return mod;
    },
  ]);
