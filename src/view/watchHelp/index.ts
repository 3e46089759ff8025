export { WatchHelpView } from './ui/WatchHelpView';
