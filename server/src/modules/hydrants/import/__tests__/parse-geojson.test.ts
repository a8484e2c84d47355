import { describe, expect, it } from 'vitest';

import { buildGeoJson, buildPoint, parseText } from './hydrant-files.js';

describe('a GeoJSON file', () => {
  it('reads the point, the label and every comment property', () => {
    const text = buildGeoJson(
      buildPoint({ HYDRANT_ID: 5079, HYDRANT_GPM: 500, Notes: 'OOS', COMMENTS: 'Paint' }),
    );

    expect(parseText(text).hydrants).toMatchObject([
      { lat: 42.3725, lon: -71.1023, gpm: 500, label: '5079', comment: 'OOS; Paint' },
    ]);
  });

  it('numbers a bad feature from 1', () => {
    const line = { geometry: { type: 'LineString', coordinates: [] }, properties: { gpm: 900 } };

    expect(parseText(buildGeoJson(buildPoint({ gpm: 900 }), line)).rowErrors).toMatchObject([
      { lineNumber: 2, code: 'notAPoint' },
    ]);
  });

  it('reads an array of plain records', () => {
    const text = JSON.stringify([
      { id: 'h41', lat: 40.7128, lon: -74.006, gpm: 1200, flowColor: 'green' },
    ]);

    expect(parseText(text).hydrants).toMatchObject([{ label: 'h41', lat: 40.7128, gpm: 1200 }]);
  });

  it('reports a flow of a million digits as a bad row', () => {
    const text = buildGeoJson(buildPoint({ gpm: `${'1'.repeat(1e6)}x` }));

    expect(parseText(text).rowErrors).toMatchObject([{ code: 'flowTooHigh' }]);
  });

  it('drops characters that PostgreSQL cannot store', () => {
    expect(
      parseText(buildGeoJson(buildPoint({ gpm: 900, label: 'H\0-1\ud800' }))).hydrants,
    ).toMatchObject([{ label: 'H -1' }]);
  });
});
