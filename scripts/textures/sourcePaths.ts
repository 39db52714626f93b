import { readdirSync } from 'node:fs';
import path from 'node:path';

export const getStellariumPath = (sourceDirectory: string, fileName: string): string =>
  path.join(sourceDirectory, 'usr/share/stellarium/textures', fileName);

export const getSolarSystemScopePath = (sourceDirectory: string, fileName: string): string => {
  const libraryDirectory = path.join(sourceDirectory, 'usr/lib');
  const triplet = readdirSync(libraryDirectory).find((name) => name.includes('-linux-'));
  if (!triplet) throw new Error(`qt3d5-examples is not unpacked in ${sourceDirectory}`);
  return path.join(
    libraryDirectory,
    triplet,
    'qt5/examples/qt3d/planets-qml/images/solarsystemscope',
    fileName,
  );
};
