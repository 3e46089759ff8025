const { WIDGET_KINDS } = require('../../core/widget/widgetCatalog.ts');

/** Returns the texts that are shown without a snapshot, by Android resource name. */
module.exports = function getWidgetStrings(language) {
  const texts = require(`../../src/shared/i18n/locales/${language}.json`).widgets;
  const entries = WIDGET_KINDS.flatMap((kind) => [
    [`${kind}WidgetName`, texts.names[kind]],
    [`${kind}WidgetDescription`, texts.descriptions[kind]],
  ]);
  return {
    ...Object.fromEntries(entries),
    widgetPairSetting: texts.pairSetting,
    widgetOpenApp: texts.openApp,
  };
};
