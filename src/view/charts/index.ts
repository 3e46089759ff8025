export { ChartsView } from './ui/ChartsView';
