import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** For the end-to-end tests and the benchmarks. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // The software rasterizer draws the same pixels on every machine.
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
};
