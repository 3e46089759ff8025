export { LanguageView } from './ui/LanguageView';
export { SettingsView } from './ui/SettingsView';
