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
  config = withAndroidColors(config, (mod) => {
    AndroidConfig.Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: light });
    return mod;
  });
  config = withAndroidColorsNight(config, (mod) => {
    AndroidConfig.Colors.assignColorValue(mod.modResults, { name: COLOR_NAME, value: dark });
    return mod;
  });
  return withAndroidStyles(config, (mod) => {
    AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return mod;
  });
};
