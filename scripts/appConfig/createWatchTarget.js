const { PALETTE } = require('../../src/shared/theme/palette.ts');

const { primary, warning, danger, 'surface-subtle': widgetBackground } = PALETTE.dark;

/** Returns the config function of a target, with the settings that both watch targets share. */
module.exports = function createWatchTarget(targetConfig) {
  return ({ name, ios }) => ({
    displayName: name,
    // The first version with the Smart Stack.
    deploymentTarget: '10.0',
    entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
    colors: { $accent: primary, $widgetBackground: widgetBackground, warning, danger },
    ...targetConfig,
  });
};
