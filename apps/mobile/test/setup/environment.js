const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

const DEFAULT_TIME_ZONE = "America/New_York";

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Lets tests change the time zone. A test's `process.env` is a copy, so only code outside Jest's
 * sandbox can make Node reload `TZ`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    setProcessTimeZone(DEFAULT_TIME_ZONE);
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === "test_done") setProcessTimeZone(DEFAULT_TIME_ZONE);
  }
};
