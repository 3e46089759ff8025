export { PaywallView as default } from '~/view/paywall';
