export { YouScreen as default } from '../../screens/YouScreen';
