const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require("expo/config-plugins");

const COLOR_NAME = "colorAccent";

/**
 * Sets the accent of Android's theme, which the date and time pickers inherit. datetimepicker's own
 * plugin derives from light themes, so its pickers would ignore dark mode.
 *
 * @type {import("expo/config-plugins").ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, (modConfig) => {
    AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
};
