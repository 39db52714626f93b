import type { DeepSkyObject } from '@/types/catalog';

/** Well-known objects that the magnitude rule misses, by their OpenNGC name. */
export const ADDED_ROW_NAMES = ['C014', 'C041', 'C099', 'IC2602', 'Mel111', 'NGC0253', 'NGC4755'];

/** Rows that pass the magnitude rule and are no separate bright object. */
export const EXCLUDED_ROW_NAMES = [
  'IC4703', // The nebula of M16.
  'IC4816', // A nova of 1898.
  'NGC5138', // A cluster of magnitude 7.6, listed with the magnitude of NGC 5139.
  'NGC6995', // A part of the Eastern Veil, NGC 6992.
];

/** By object id: the names in common use, missing values and corrected ones. */
export const CORRECTIONS: Record<string, Partial<DeepSkyObject>> = {
  C14: { type: 'openCluster', magnitude: 3.7 },
  C41: { magnitude: 0.5 },
  C99: { majorAxisArcmin: 420, minorAxisArcmin: 300 },
  Cr399: { name: 'Coathanger' },
  IC2391: { name: 'Omicron Velorum Cluster' },
  IC2602: { name: 'Southern Pleiades', magnitude: 1.9 },
  IC2944: { name: 'Running Chicken Nebula' },
  IC4604: { name: 'Rho Ophiuchi Nebula' },
  M11: { name: 'Wild Duck Cluster' },
  M13: { name: 'Hercules Cluster' },
  M17: { name: 'Omega Nebula' },
  M24: { name: 'Sagittarius Star Cloud' },
  M42: { name: 'Orion Nebula' },
  M43: { name: "De Mairan's Nebula" },
  M44: { name: 'Beehive Cluster' },
  M76: { name: 'Little Dumbbell Nebula' },
  M87: { name: 'Virgo A' },
  M101: { name: 'Pinwheel Galaxy' },
  NGC104: { name: '47 Tucanae' },
  NGC253: { name: 'Sculptor Galaxy', magnitude: 7.1 },
  NGC869: { name: 'h Persei' },
  NGC884: { name: 'Chi Persei Cluster' },
  NGC1980: { type: 'openCluster' },
  NGC1981: { type: 'openCluster' },
  NGC2070: { name: 'Tarantula Nebula' },
  NGC2239: { type: 'openCluster' },
  NGC2264: { type: 'openCluster' },
  NGC2392: { name: 'Clown Face Nebula' },
  NGC3242: { name: 'Ghost of Jupiter' },
  NGC4755: { name: 'Jewel Box', magnitude: 4.2 },
  NGC5139: { magnitude: 3.9 },
  NGC6087: { name: 'S Normae Cluster' },
  NGC6250: { type: 'openCluster' },
  NGC6530: { type: 'openCluster' },
  NGC6960: { name: 'Western Veil Nebula' },
  NGC6992: { name: 'Eastern Veil Nebula' },
  NGC7662: { name: 'Blue Snowball' },
};
