module.exports = {
  dependencies: {
    // Expo is here for burnt's iOS toast. Left to itself it would link on Android too, where its
    // Gradle plugins are not set up and the build would fail.
    expo: { platforms: { android: null } },
  },
};
