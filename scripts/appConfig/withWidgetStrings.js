const path = require('node:path');

const { invert } = require('es-toolkit');
const {
  AndroidConfig,
  IOSConfig,
  withStringsXml,
  withXcodeProject,
} = require('expo/config-plugins');

const getWidgetStrings = require('./getWidgetStrings');
const writeStringCatalog = require('./writeStringCatalog');

const TARGET_NAME = 'ExpoWidgetsTarget';
const CATALOG_FILE_NAME = 'Localizable.xcstrings';

/** The generated Swift code holds the English texts, which SwiftUI uses as the keys. */
function writeWidgetCatalog(catalogPath) {
  const namesByEnglishText = invert(getWidgetStrings('en'));
  writeStringCatalog(
    catalogPath,
    Object.keys(namesByEnglishText),
    (englishText, language) => getWidgetStrings(language)[namesByEnglishText[englishText]]
  );
}

function addIosStrings(config) {
  const { modResults: project, modRequest } = config;
  const catalogPath = path.join(modRequest.platformProjectRoot, TARGET_NAME, CATALOG_FILE_NAME);
  writeWidgetCatalog(catalogPath);

  const targetUuid = project.findTargetKey(TARGET_NAME);
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    project,
    targetUuid,
    groupName: TARGET_NAME,
    filepath: CATALOG_FILE_NAME,
    isBuildFile: true,
  });
  // The xcode package predates string catalogs. `hasFile` returns the file's reference.
  project.hasFile(CATALOG_FILE_NAME).lastKnownFileType = 'text.json.xcstrings';
  for (const locale of Object.keys(config.locales)) project.addKnownRegion(locale);
  return config;
}

/** Adds the default values. The translations come from `locales` in the app config. */
function addAndroidStrings(config) {
  const items = Object.entries(getWidgetStrings('en')).map(([name, value]) =>
    AndroidConfig.Resources.buildResourceItem({ name, value })
  );
  config.modResults = AndroidConfig.Strings.setStringItem(items, config.modResults);
  return config;
}

/** Translates the widget picker, which neither widget library does. */
module.exports = function withWidgetStrings(config) {
  return withStringsXml(withXcodeProject(config, addIosStrings), addAndroidStrings);
};
