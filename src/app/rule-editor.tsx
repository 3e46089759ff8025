export { RuleEditorView as default } from '~/view/customRules';
