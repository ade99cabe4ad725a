export { FullTimeScreen } from './screens/FullTimeScreen';
export { PastMatchScreen } from './screens/PastMatchScreen';
