// The library does not export the function that turns JSX into what its native code receives.
export { buildWidgetTree as buildAndroidTree } from '../../node_modules/react-native-android-widget/lib/commonjs/api/build-widget-tree';
