export { ShootoutScreen } from './screens/ShootoutScreen';
