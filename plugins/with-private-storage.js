const { withAppDelegate, withMainActivity, withPlugins } = require("expo/config-plugins");

const IOS_ANCHOR =
  "return super.application(application, didFinishLaunchingWithOptions: launchOptions)";
// iOS can reset the flag on Documents itself, so it goes on the directories inside.
const IOS_CODE = `for name in ["SQLite", "photos"] {
      var directory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
      try? directory.setResourceValues(resourceValues)
    }`;

const ANDROID_ANCHOR = "super.onCreate(null)";
// Android captures its app switcher image before JavaScript can cover the screen.
const ANDROID_CODE = `if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

const insertBefore = (anchor, code) => (config) => {
  const { contents, path } = config.modResults;
  if (!contents.includes(anchor)) {
    throw new Error(`path=${path} does not contain anchor=${anchor}`);
  }
  if (!contents.includes(code)) {
    config.modResults.contents = contents.replace(anchor, `${code}\n    ${anchor}`);
  }
  return config;
};

/** Keeps the log out of iCloud backups and out of Android's app switcher. */
module.exports = (config) =>
  withPlugins(config, [
    [withAppDelegate, insertBefore(IOS_ANCHOR, IOS_CODE)],
    [withMainActivity, insertBefore(ANDROID_ANCHOR, ANDROID_CODE)],
  ]);
