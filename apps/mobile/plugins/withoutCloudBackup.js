const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR = "    let delegate = ReactNativeDelegate()";
const EXCLUSION = `    // Nhịp's database stays out of iCloud.
    if let support = FileManager.default.urls(for: .applicationSupportDirectory, in: .userDomainMask).first,
      let bundleId = Bundle.main.bundleIdentifier {
      var folder = support.appendingPathComponent(bundleId, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

`;

/**
 * AsyncStorage 3.1 tries to keep its folder out of iCloud, but names it by a URL with no scheme,
 * which iOS refuses. So the app marks the folder above it at each launch.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ANCHOR)) throw new Error("AppDelegate.swift has changed");
    if (!contents.includes(EXCLUSION))
      mod.modResults.contents = contents.replace(ANCHOR, EXCLUSION + ANCHOR);
    return mod;
  });
