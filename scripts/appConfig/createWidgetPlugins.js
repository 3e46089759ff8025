const path = require('node:path');

const getWidgetStrings = require('./getWidgetStrings');
const withoutLiveActivities = require('./withoutLiveActivities');
const withWidgetStrings = require('./withWidgetStrings');
const {
  MAX_WIDGET_PAIR_COUNT,
  WIDGET_SIZES,
  WIDGETS,
} = require('../../core/widget/widgetCatalog.ts');

/** Android's shortest period. It is how an Android widget notices a new day and the end of Pro. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const ANDROID_WIDTHS = {
  small: { minWidth: '130dp', targetCellWidth: 2 },
  medium: { minWidth: '276dp', targetCellWidth: 4 },
};

const englishStrings = getWidgetStrings('en');

const IOS_PAIR_PARAMETER = {
  type: 'enum',
  title: englishStrings.widgetPairSetting,
  default: 'pair1',
  values: Array.from({ length: MAX_WIDGET_PAIR_COUNT }, (_, index) => ({
    name: `${index + 1}`,
    value: `pair${index + 1}`,
  })),
};

function describeIosWidget([kind, { nativeName, sizes, hasPairSetting }]) {
  const displayName = englishStrings[`${kind}WidgetName`];
  const configuration = { title: displayName, parameters: { pair: IOS_PAIR_PARAMETER } };
  return {
    name: nativeName,
    displayName,
    description: englishStrings[`${kind}WidgetDescription`],
    ios: {
      supportedFamilies: sizes.map((size) => WIDGET_SIZES[size].iosFamily),
      contentMarginsDisabled: true,
      ...(hasPairSetting && { configuration }),
    },
  };
}

function describeAndroidWidget([kind, { nativeName, sizes, hasPairSetting }]) {
  return {
    name: nativeName,
    label: `@string/${kind}WidgetName`,
    description: `@string/${kind}WidgetDescription`,
    previewImage: path.join(__dirname, `../../assets/widgets/${kind}.png`),
    ...ANDROID_WIDTHS[sizes[0]],
    minHeight: '150dp',
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
    ...(hasPairSetting && { widgetFeatures: 'reconfigurable' }),
  };
}

module.exports = function createWidgetPlugins(applicationId) {
  const widgets = Object.entries(WIDGETS);
  const iosOptions = {
    bundleIdentifier: `${applicationId}.widgets`,
    groupIdentifier: `group.${applicationId}`,
    widgets: widgets.map(describeIosWidget),
  };
  // Plugins edit the projects in reverse order, so the first two see what expo-widgets has added.
  return [
    withWidgetStrings,
    withoutLiveActivities,
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', { widgets: widgets.map(describeAndroidWidget) }],
  ];
};
