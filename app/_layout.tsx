export { RootLayout as default } from '@/components/navigation/RootLayout';
export { ErrorScreen as ErrorBoundary } from '@/screens/ErrorScreen';
