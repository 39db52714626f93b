export { TimeZoneScreen as default } from '@/screens/TimeZoneScreen';
