export { SavedFiltersScreen as default } from '../screens/SavedFiltersScreen';
