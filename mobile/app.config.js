const path = require('node:path')

// Absolute paths, because dev/app.config.js uses this configuration from another directory.
const resolveAsset = (name) => path.join(__dirname, 'assets', name)

// The same as the server's STORE_APP_ID.
const APP_ID = 'app.porchlight.family'
// Each upload to a store needs a higher number than the one before.
const buildNumber = process.env.BUILD_NUMBER ?? '1'

module.exports = {
  name: 'Porchlight',
  slug: 'porchlight',
  version: require('./package.json').version,
  scheme: 'porchlight',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    allowBackup: false,
    // The template and the libraries request these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
    adaptiveIcon: { foregroundImage: resolveAsset('adaptive-icon.png'), backgroundColor: '#EFF6F7' },
  },
  plugins: [
    // Its Android rules also keep files and databases out of a transfer between phones, which ignores allowBackup.
    'expo-secure-store',
    'expo-localization',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: '#0A6871' }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Porchlight uses the camera when you take a photo to share with your family, such as a receipt or a school letter.',
        photosPermission:
          'Porchlight uses the photos you choose for updates, messages, documents and receipts. It reads no others.',
        microphonePermission: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          "Porchlight copies the contact you choose, such as your child's doctor, to your family's shared contacts. It uploads no others.",
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Porchlight uses Face ID to open the app when you turn on the app lock.' },
    ],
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
