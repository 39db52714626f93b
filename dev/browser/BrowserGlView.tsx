import { GLView } from 'expo-gl';
import type { ReactElement } from 'react';

import type { GlViewProps } from '@/services/services';

/** In a browser, expo-gl ignores `msaaSamples={0}`. This prop draws the sky as a phone does. */
const BROWSER_PROPS = { webglContextAttributes: { antialias: false } };

export const BrowserGlView = (props: GlViewProps): ReactElement => (
  <GLView {...props} {...BROWSER_PROPS} />
);
