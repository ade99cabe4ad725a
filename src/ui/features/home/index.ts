export { LiveMatchQuestionStep } from './components/LiveMatchQuestionStep';
export { HomeScreen } from './screens/HomeScreen';
