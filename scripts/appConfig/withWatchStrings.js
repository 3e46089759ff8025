const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { get } = require('es-toolkit/compat');
const { withDangerousMod } = require('expo/config-plugins');

const writeStringCatalog = require('./writeStringCatalog');

const TARGET_DIRECTORIES = ['targets/watch', 'targets/watch-widget'];
const SHARED_DIRECTORY = 'targets/_shared';
const LOCALIZED_KEY_PATTERN = /(?<=localize\(\s*")[^"]+/g;

function findLocalizedKeys(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => source.match(LOCALIZED_KEY_PATTERN) ?? []);
}

function getText(key, language) {
  const text = get(require(`../../src/shared/i18n/locales/${language}.json`), key);
  if (typeof text !== 'string') throw new Error(`No text for key=${key}, language=${language}`);
  return text;
}

function writeCatalogs(config) {
  const { projectRoot } = config.modRequest;
  const sharedKeys = findLocalizedKeys(path.join(projectRoot, SHARED_DIRECTORY));
  for (const targetDirectory of TARGET_DIRECTORIES) {
    const directory = path.join(projectRoot, targetDirectory);
    const keys = [...sharedKeys, ...findLocalizedKeys(directory)];
    writeStringCatalog(path.join(directory, 'Localizable.xcstrings'), keys, getText);
  }
  return config;
}

/** Gives each watch target the app's translations of the keys that it passes to `localize`. */
module.exports = function withWatchStrings(config) {
  return withDangerousMod(config, ['ios', writeCatalogs]);
};
