export { CostBreakdownView } from './ui/CostBreakdownView';
export { RuleEditorView } from './ui/editor/RuleEditorView';
export { RulesView } from './ui/list/RulesView';
