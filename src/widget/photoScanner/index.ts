export { usePhotoCapture } from './model/usePhotoCapture';
export { PhotoScanner } from './ui/PhotoScanner';
export { QuotaBadge } from './ui/QuotaBadge';
export { RetakeButton } from './ui/RetakeButton';
