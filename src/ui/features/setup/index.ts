export { EditMatchScreen } from './screens/EditMatchScreen';
export { SetupScreen } from './screens/SetupScreen';
