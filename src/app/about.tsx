export { AboutView as default } from '~/view/about';
