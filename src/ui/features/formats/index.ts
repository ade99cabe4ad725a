export { RulesForm } from './components/RulesForm';
export { FormatEditorScreen } from './screens/FormatEditorScreen';
export { FormatsScreen } from './screens/FormatsScreen';
