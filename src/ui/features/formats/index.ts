export { RulesForm } from './components/RulesForm';
export { RulesSummary } from './components/RulesSummary';
export { SettingLocksContext } from './hooks/useRuleStatus';
export { FormatEditorScreen } from './screens/FormatEditorScreen';
export { FormatsScreen } from './screens/FormatsScreen';
