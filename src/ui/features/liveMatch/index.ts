export { LiveMatchScreen } from './screens/LiveMatchScreen';
