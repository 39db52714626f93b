export { PlaceFormTownScreen as default } from '@/screens/PlaceFormTownScreen';
