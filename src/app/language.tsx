export { LanguageView as default } from '~/view/settings';
