// iOS recognises text with Apple Vision, through modules/kinfolio-system.
module.exports = {
  dependencies: {
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
