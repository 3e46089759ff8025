export { WidgetSetupView as default } from '~/view/widgetSetup';
