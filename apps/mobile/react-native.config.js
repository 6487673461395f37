module.exports = {
  project: {
    // `npm run ios` installs the gems and pods whenever the native dependencies have changed.
    ios: { automaticPodsInstallation: true },
  },
}
