const { writeFileSync } = require('node:fs');

const mapNativeLocales = require('./mapNativeLocales');

/** Writes an Xcode string catalog that holds `getText(key, language)` for each app language. */
module.exports = function writeStringCatalog(filePath, keys, getText) {
  const entries = keys.map((key) => {
    const localizations = mapNativeLocales((language) => ({
      stringUnit: { state: 'translated', value: getText(key, language) },
    }));
    return [key, { extractionState: 'manual', localizations }];
  });
  const catalog = { sourceLanguage: 'en', strings: Object.fromEntries(entries), version: '1.0' };
  writeFileSync(filePath, JSON.stringify(catalog, null, 2));
};
