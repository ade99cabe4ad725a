export { getPositionTitle } from './getPositionTitle';
export { LiveMatchScreen } from './screens/LiveMatchScreen';
