export { registerAndroidWidgets as registerHomeWidgets } from './android/registerAndroidWidgets';
export { updateAndroidWidgets as updateHomeWidgets } from './android/updateAndroidWidgets';
