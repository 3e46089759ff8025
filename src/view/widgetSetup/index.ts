export { WidgetSetupView } from './ui/WidgetSetupView';
