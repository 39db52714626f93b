export { PlaceFormScreen as default } from '@/screens/PlaceFormScreen';
