export { insertDefaultSettings } from './api/insertDefaultSettings';
export { getSettings, updateSettings } from './api/settingsQueries';
export { getLanguageName, TRANSLATION_LANGUAGE_NAMES } from './model/translationLanguages';
export { useSettings, useUpdateSettings } from './model/useSettings';
