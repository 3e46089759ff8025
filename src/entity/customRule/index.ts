export { deleteCustomRule, getCustomRules, saveCustomRule } from './api/customRuleQueries';
export { useCustomRules } from './model/useCustomRules';
