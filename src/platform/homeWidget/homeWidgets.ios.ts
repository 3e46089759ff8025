export {
  registerIosWidgets as registerHomeWidgets,
  updateIosWidgets as updateHomeWidgets,
} from './ios/iosWidgets';
