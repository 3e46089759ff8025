export { NotFoundView as default } from '~/view/navigation';
