const { APP_LANGUAGES } = require('../../core/languages.ts');

/** Returns `getValue` of each app language, keyed by its iOS and Android locale identifier. */
module.exports = function mapNativeLocales(getValue) {
  return Object.fromEntries(
    APP_LANGUAGES.map((language) => [language === 'zh' ? 'zh-Hans' : language, getValue(language)])
  );
};
