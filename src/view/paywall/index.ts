export { PaywallView } from './ui/PaywallView';
