import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** An unknown link opens the sky. The router's own page is not themed. */
export default function NotFoundRoute(): ReactElement {
  return <Redirect href="/" />;
}
