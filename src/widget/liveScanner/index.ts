export { LiveScanner } from './ui/LiveScanner';
