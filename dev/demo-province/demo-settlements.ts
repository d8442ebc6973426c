import type { SHORELINES } from './demo-geography';
import { DEMO_LOCATIONS } from './demo-locations';
import { type Point, projectCoordinates } from './plane';

export interface Municipality {
  name: string;
  landmass: keyof typeof SHORELINES;
  /** The first village is the town. */
  villages: Record<string, Point>;
}

/** A grid of streets. */
export interface District {
  center: Point;
  angle: number;
  /** The number of blocks on each side of `center`, along and across `angle`. */
  blockCounts: [along: number, across: number];
  streetNames: string[];
}

const HOSPITAL = projectCoordinates(DEMO_LOCATIONS.hospital);

export const CAPITAL_NAME = 'Puerto Demo';

export const MUNICIPALITIES: Municipality[] = [
  {
    name: CAPITAL_NAME,
    landmass: 'mainland',
    villages: {
      Poblacion: [0, 0],
      'San Roque': [-1.7, -1.55],
      'Bagong Silang': [-1.6, -0.15],
      Pantalan: [0.85, -0.6],
      'Santa Cruz': [0.8, -1.8],
      'Santo Niño': [-1.3, -3.9],
      Malinao: [-3.9, 0.2],
      Talisay: [3.4, -3.5],
      Kawayan: [-4.2, -3],
      Parola: [-7.5, 3],
      Lawis: [-6.6, 0.4],
      Mangga: [1.9, -5.6],
    },
  },
  {
    name: 'Bukid',
    landmass: 'mainland',
    villages: {
      Poblacion: [0.2, -12],
      Mabuhay: projectCoordinates(DEMO_LOCATIONS.ruralVillage),
      'San Isidro': [-1, -7.4],
      Kalubihan: [-4.6, -6.6],
      Danao: [4, -11],
      Tagaytay: [-2.8, -13.6],
      Peñafrancia: [-0.2, -15.8],
    },
  },
  {
    name: 'Sidlakan',
    landmass: 'mainland',
    villages: {
      Poblacion: [7.3, -6.5],
      Bakhaw: [5.2, -4.2],
      'San Roque': [4.6, -7.8],
      Masagana: [8, -10.9],
      Punta: [11.6, -12.8],
      'Santa Fe': [7.2, -14],
    },
  },
  {
    name: 'Kasadpan',
    landmass: 'mainland',
    villages: {
      Poblacion: [-9.5, -8.8],
      Balas: [-9.9, -2.8],
      'San Vicente': [-7.6, -5.2],
      Busay: [-6.4, -11.2],
      Anahaw: [-9, -14.4],
      'Pag-asa': [-5.6, -16.4],
    },
  },
  {
    name: 'Habagatan',
    landmass: 'mainland',
    villages: {
      Poblacion: [2, -19.6],
      'Santa Cruz': [7.4, -19],
      Molave: [4.6, -17.4],
      Nipa: [-2.4, -22],
      'San Jose': [-2.4, -18.6],
      Tabon: [9.8, -15.6],
    },
  },
  {
    name: 'Isla Dako',
    landmass: 'islandWithRoads',
    villages: {
      Baybay: projectCoordinates(DEMO_LOCATIONS.islandWithRoads),
      Amihan: [14, 9],
      'San Pedro': [16.5, 6.2],
      Lubi: [15.4, 3.6],
      Tunga: [14.6, 6.4],
    },
  },
  {
    name: 'Isla Gamay',
    landmass: 'islandWithoutRoads',
    villages: { Gamay: projectCoordinates(DEMO_LOCATIONS.islandWithoutRoads), Bato: [4.5, 6.7] },
  },
];

function listStreetNames(names: string): string[] {
  return names.split(/,\s+/).map((name) => `${name} Street`);
}

export const TOWN_STREET_NAMES = listStreetNames(
  `Rizal, Mabini, Bonifacio, Burgos, Luna, Quezon, Del Pilar, Osmeña, Magsaysay, Roxas, Zamora,
  Gomez, Jacinto, Lapu-Lapu, Silang, Sikatuna, Dagohoy, Kalayaan, Katipunan, Mercado, Aduana,
  San Nicolas, Santa Ana, Real`,
);

export const CAPITAL_DISTRICTS: District[] = [
  { center: [0, 0], angle: -0.6, blockCounts: [6, 5], streetNames: TOWN_STREET_NAMES },
  {
    center: [-1.6, -0.15],
    angle: -0.2,
    blockCounts: [5, 3],
    streetNames: listStreetNames(
      `Narra, Molave, Acacia, Yakal, Ipil, Kamagong, Apitong, Lauan, Tindalo, Banaba, Dao, Almaciga,
      Balete, Mahogany, Anahaw, Talisay, Kawayan, Agoho`,
    ),
  },
  {
    center: HOSPITAL,
    angle: 0.15,
    blockCounts: [3, 2],
    streetNames: listStreetNames(
      `Sampaguita, Ilang-Ilang, Rosal, Camia, Gumamela, Santan, Dahlia, Waling-Waling, Champaca,
      Adelfa, Jasmin, Kalachuchi`,
    ),
  },
];

export const AMENITIES: [amenity: string, name: string, point: Point][] = [
  ['hospital', 'Demo Provincial Hospital', HOSPITAL],
  ['hospital', 'Puerto Demo Medical Center', [-1.75, -0.28]],
  ['hospital', 'Sidlakan District Hospital', [7.1, -6.75]],
  ['hospital', 'Habagatan District Hospital', [1.8, -19.3]],
  ['hospital', 'Isla Dako Community Hospital', [13.25, 4.7]],
  ['ferry_terminal', 'Puerto Demo Ferry Terminal', [0.4, 0.24]],
  ['bus_station', 'Puerto Demo Bus Terminal', [-1.2, -2.5]],
];

/** Every town has these, at an offset in kilometres from its centre. */
export const TOWN_AMENITIES: [amenity: string, nameSuffix: string, offset: Point][] = [
  ['fire_station', 'Fire Station', [-0.2, -0.16]],
  ['police', 'Police Station', [0.22, -0.1]],
  ['clinic', 'Health Center', [0.05, -0.26]],
  ['townhall', 'Town Hall', [-0.14, 0.13]],
  ['marketplace', 'Public Market', [0.16, 0.12]],
  ['place_of_worship', 'Parish Church', [-0.26, 0.02]],
];
