const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** AsyncStorage on Android stops at 6 MB unless told otherwise. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((entry) => entry.key !== KEY);
    gradle.modResults = [...others, { type: "property", key: KEY, value: "1024" }];
    return gradle;
  });
