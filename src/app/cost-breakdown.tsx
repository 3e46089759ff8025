export { CostBreakdownView as default } from '~/view/customRules';
