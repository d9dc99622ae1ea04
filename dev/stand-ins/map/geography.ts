import { municipalities } from '@/constants/municipalities';
import type { Coordinates } from '@/lib/distance';

/** The SVG paths here and in land-paths.json count in this unit, east and south of `PATH_ORIGIN`. */
export const UNITS_PER_DEGREE = 10_000;
const PATH_ORIGIN = { latitude: 5, longitude: -53 };

const VILLAGE_RADIUS = 70;
const townRadii: Record<string, number> = {
  Cayenne: 460,
  'Saint-Laurent-du-Maroni': 300,
  Kourou: 280,
  'Remire-Montjoly': 270,
  Matoury: 220,
};

export function toPathPoint({ latitude, longitude }: Coordinates) {
  return {
    x: (longitude - PATH_ORIGIN.longitude) * UNITS_PER_DEGREE,
    y: (PATH_ORIGIN.latitude - latitude) * UNITS_PER_DEGREE,
  };
}

/** Where labels overlap, the larger town keeps its own. */
export const townsByPriority = municipalities
  .map((town) => ({
    name: town.name,
    location: town,
    point: toPathPoint(town),
    radius: townRadii[town.name] ?? VILLAGE_RADIUS,
  }))
  .sort((first, second) => second.radius - first.radius);

export const riverPath = [
  'M7350,1500 7120,1600 6950,1900 7040,2150 6800,2400 6640,2650 6700,2700', // Mahury
  'M6450,900 6180,1100 6140,1380 5920,1360 5760,1570 5700,1800 5500,2000 5300,2400', // Rivière de Cayenne
  'M-7700,-6600 -6800,-5500 -6600,-3900 -6400,-2000 -7100,-200 -6800,1700 -5700,3800 -5500,6000 -4700,8500 -3800,11500', // Mana
  'M400,-3700 500,-2800 100,-1800 -500,-600 -200,1000 500,2800 1000,4500 800,7000', // Sinnamary
  'M3400,-1400 3200,-700 2900,100 3200,800 2500,1700 2200,2600', // Kourou
  'M6700,2700 6600,3100 6400,3500 5900,3900 5600,4200 5250,4220 4800,4800 4200,6000 3400,7200', // Comté
  'M10000,5800 9400,6600 8700,7000 7600,7400 6500,8200 5200,9000 4300,10100 3200,11800 1000,13200', // Approuague
].join('');

export const roadPath = [
  'M6650,620 6780,750 6670,1030 6250,1050 5900,700 5260,-140 4000,-900 3300,-1500 1500,-1700 420,-3770', // RN1 to Sinnamary
  'M420,-3770 -900,-4200 -2050,-4800 -4500,-5400 -5800,-4600 -7000,-3900 -9000,-4300 -10290,-5040 -11400,-3300 -13440,-1560', // RN1 to Apatou
  'M-4500,-5400 -6400,-6000 -7770,-6670 -8700,-6000 -10290,-5040', // To Mana
  'M6670,1030 6690,1500 6500,1850 6000,2300 6400,3400 6700,4800 7100,6100 8710,6860 9600,9300 11990,11110', // RN2
  'M6650,620 7000,640 7240,800 7240,950 7050,1200 6690,1500 6500,2200 6760,2720', // To Remire and Roura
].join('');
