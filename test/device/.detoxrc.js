const APK_DIRECTORY = '../../android/app/build/outputs/apk';

module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' }, jest: { setupTimeout: 300_000 } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: '../../ios/build/Build/Products/Release-iphonesimulator/ScorekeeperDev.app',
      build:
        'cd ../../ios && APP_VARIANT=development xcodebuild -workspace ScorekeeperDev.xcworkspace ' +
        '-scheme ScorekeeperDev -configuration Release -sdk iphonesimulator -derivedDataPath build',
    },
    android: {
      type: 'android.apk',
      binaryPath: `${APK_DIRECTORY}/release/app-release.apk`,
      testBinaryPath: `${APK_DIRECTORY}/androidTest/release/app-release-androidTest.apk`,
      build:
        'cd ../../android && APP_VARIANT=development ./gradlew ' +
        ':app:assembleRelease :app:assembleAndroidTest -DtestBuildType=release',
    },
  },
  devices: {
    ios: { type: 'ios.simulator', device: { type: process.env.DETOX_DEVICE ?? 'iPhone 17' } },
    android: {
      type: 'android.emulator',
      device: { avdName: process.env.DETOX_DEVICE ?? 'Pixel_9' },
    },
  },
  configurations: {
    ios: { app: 'ios', device: 'ios' },
    android: { app: 'android', device: 'android' },
  },
};
