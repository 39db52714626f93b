export { PlaceLayout as default } from '@/components/places/PlaceLayout';
