/** The map's own tokens. Hydrant and marker colors carry meaning, so both schemes share them. */
export const HYDRANT_COLORS = {
  blue: '#0EA5E9',
  green: '#16A34A',
  orange: '#EA7A0B',
  red: '#DC2626',
  gray: '#64748B',
};

export const MARKER_COLORS = {
  roadblock: '#B45309',
  fire: '#EA580C',
  staging: '#0F766E',
  hazard: '#7C3AED',
  command: '#1D4ED8',
  other: '#475569',
};

export const PIN_COLORS = { outline: '#FFFFFF', unit: '#1E293B', shadow: 'rgba(5, 8, 13, 0.35)' };

export const TERRAIN_COLORS = {
  light: {
    land: '#E9ECE6',
    street: '#FFFFFF',
    park: '#D2E6C8',
    building: '#D6D9DE',
    buildingOutline: '#C1C6CE',
  },
  dark: {
    land: '#111823',
    street: '#2B374A',
    park: '#13291F',
    building: '#1D2736',
    buildingOutline: '#303D52',
  },
};
