export { PreviewCard } from './ui/PreviewCard';
export { PreviewGallery } from './ui/PreviewGallery';
export { PreviewText } from './ui/PreviewText';
