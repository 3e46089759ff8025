export { NotFoundView } from './ui/NotFoundView';
export { RootNavigator } from './ui/RootNavigator';
export { TabNavigator } from './ui/TabNavigator';
