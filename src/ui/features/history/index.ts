export { DeleteMatchStep } from './components/DeleteMatchStep';
export { SummaryCard } from './components/SummaryCard';
export { HistoryScreen } from './screens/HistoryScreen';
export { describeMatch, getSummaryLabel } from './summaryText';
