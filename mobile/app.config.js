const path = require('node:path')

// Absolute paths, because dev/app.config.js uses this configuration from another directory.
const resolveAsset = (name) => path.join(__dirname, 'assets', name)

module.exports = {
  name: 'Porchlight',
  slug: 'porchlight',
  version: require('./package.json').version,
  scheme: 'porchlight',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: resolveAsset('icon.png'),
  ios: { bundleIdentifier: 'app.porchlight' },
  android: {
    package: 'app.porchlight',
    adaptiveIcon: { foregroundImage: resolveAsset('adaptive-icon.png'), backgroundColor: '#EFF6F7' },
  },
  plugins: [
    'expo-secure-store',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash.png'),
        imageWidth: 200,
        backgroundColor: '#EFF6F7',
        dark: { image: resolveAsset('splash-dark.png'), backgroundColor: '#0D1A1E' },
      },
    ],
  ],
}
