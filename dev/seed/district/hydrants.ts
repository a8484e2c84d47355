import { AVENUE_NAMES, getGridPosition, getNoise, listIntersections, STREET_NAMES } from './grid';
import { ALDER_AT_FOURTH } from './locations';

const CURB_OFFSET_METERS = 10;
/** The number of the hydrant 300 ft from 418 Alder Street. */
const ALDER_HYDRANT_NUMBER = 41;

/** Fixed values around the demo's fire, one of each class; the other flows are generated. */
const KNOWN_HYDRANTS: Record<string, { gpm: number; status?: string; comment?: string }> = {
  'Alder Street & 4th Avenue': { gpm: 1200 },
  'Alder Street & 5th Avenue': { gpm: 1650 },
  'Birch Street & 4th Avenue': { gpm: 780 },
  'Birch Street & 5th Avenue': { gpm: 420, comment: 'Dead-end main' },
  'Main Street & 5th Avenue': { gpm: 1400, status: 'Out of service', comment: 'Struck by a plow' },
};

/** One hydrant on the south-east corner of every intersection. */
export function buildHydrantCsv(): string {
  const intersections = listIntersections();
  const alderIndex =
    ALDER_AT_FOURTH.streetIndex * AVENUE_NAMES.length + ALDER_AT_FOURTH.avenueIndex;

  const rows = intersections.map((intersection, index) => {
    const address = `${STREET_NAMES[intersection.streetIndex]} & ${AVENUE_NAMES[intersection.avenueIndex]}`;
    const { lat, lon } = getGridPosition(intersection, CURB_OFFSET_METERS, -CURB_OFFSET_METERS);
    const generatedGpm = 450 + Math.round(getNoise(index + 1) * 150) * 10;
    const { gpm = generatedGpm, status = 'Active', comment = '' } = KNOWN_HYDRANTS[address] ?? {};
    const number =
      ((index - alderIndex + ALDER_HYDRANT_NUMBER - 1 + intersections.length) %
        intersections.length) +
      1;
    return [`H-${number}`, lat, lon, gpm, address, status, comment].join(',');
  });
  return ['HYDRANT_ID,LATITUDE,LONGITUDE,FLOW_GPM,LOCATION,STATUS,COMMENTS', ...rows].join('\r\n');
}
