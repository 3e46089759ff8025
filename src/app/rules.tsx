export { RulesView as default } from '~/view/customRules';
