const { withAppDelegate } = require('expo/config-plugins');

const END_OF_LAUNCH =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const STEPS = `    // The databases and images stay out of backups, as the tokens do.
    for name in ["SQLite", "files"] {
      var folder = URL.documentsDirectory.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

#if !DEBUG
    // Only a scene starts JavaScript, and a launch for sync or location may have none. The wait lets
    // a scene go first with the link that opened it, and this then does nothing.
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif

`;

/** Adds to the app's launch what no installed library does. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(END_OF_LAUNCH)) throw new Error("Expo's AppDelegate.swift has changed.");
    mod.modResults.contents = contents
      .replace(STEPS, '')
      .replace(END_OF_LAUNCH, STEPS + END_OF_LAUNCH);
    return mod;
  });
