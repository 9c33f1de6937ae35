// Each platform links one text recognition engine. expo-text-extractor is an Expo module, so its
// exclusion from Android is under expo.autolinking in package.json.
module.exports = {
  dependencies: {
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
