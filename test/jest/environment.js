const ReactNativeEnvironment = require(require("jest-expo/ios/jest-preset").testEnvironment);

/** Adds `setTimeZone`: tests see a copy of `process.env`, where setting `TZ` has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone("UTC");
  }
};
