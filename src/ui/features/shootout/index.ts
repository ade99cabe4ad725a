export { EditableKickBoard, KickBoard } from './components/KickBoard';
export { ShootoutScreen } from './screens/ShootoutScreen';
