export { TownSearchScreen as default } from '@/screens/TownSearchScreen';
