export { TasteScreen as default } from '../screens/TasteScreen';
