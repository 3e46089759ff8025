export { WatchHelpView as default } from '~/view/watchHelp';
