export const MAP_THEMES = ['light', 'dark'] as const;
export type MapTheme = (typeof MAP_THEMES)[number];

const LIGHT_COLORS = {
  sea: '#C3DDF0',
  land: '#EDEFEA',
  minorRoad: '#FFFFFF',
  minorRoadCasing: '#D5D9DA',
  majorRoad: '#FFFFFF',
  majorRoadCasing: '#C2C8CC',
  townLabel: '#3B4453',
  label: '#626B7A',
  waterLabel: '#3D6A92',
  hospitalLabel: '#A04A70',
  labelHalo: '#F7F8F5',
};

export type MapColors = typeof LIGHT_COLORS;

export const MAP_COLORS: Record<MapTheme, MapColors> = {
  light: LIGHT_COLORS,
  dark: {
    sea: '#0B1A2C',
    land: '#1A2230',
    minorRoad: '#333E52',
    minorRoadCasing: '#1A2230',
    majorRoad: '#4A5872',
    majorRoadCasing: '#1A2230',
    townLabel: '#C5CDD9',
    label: '#98A3B5',
    waterLabel: '#6F9AC6',
    hospitalLabel: '#D493B1',
    labelHalo: '#141B27',
  },
};
