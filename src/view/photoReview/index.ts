export { PhotoReviewView } from './ui/PhotoReviewView';
