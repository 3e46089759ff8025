export { PhotoReviewView as default } from '~/view/photoReview';
