export { LoadingScreen as default } from '@/screens/LoadingScreen';
