import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ApiError } from '../../../../http/errors.js';
import {
  type ParsedHydrantFile,
  parseHydrantFile,
  type ParseOptions,
} from '../parse-hydrant-file.js';

const NO_DETAILS = { label: '', address: '', comment: '', isInService: true };
const EXPECTED_HYDRANTS = [
  { lat: 42.3725, lon: -71.1023, gpm: 1200, ...NO_DETAILS },
  { lat: 42.3711, lon: -71.0946, gpm: 950, ...NO_DETAILS },
];

function parseText(text: string, options: Partial<ParseOptions> = {}): ParsedHydrantFile {
  return parseHydrantFile(Buffer.from(text), { allowMissingFlow: false, ...options });
}

function buildCsv(goodRowCount: number, badRowCount: number): string {
  const goodRows = Array.from(
    { length: goodRowCount },
    (_item, index) => `42.${index + 1},-71.1,1000`,
  );
  return ['lat,lon,gpm', ...goodRows, ...Array<string>(badRowCount).fill('42.3,-71.1,')].join('\n');
}

function buildGeoJson(...features: object[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function buildPoint(properties: object, coordinates: unknown[] = [-71.1023, 42.3725]): object {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

describe('a CSV file as people save it', () => {
  it.each([
    ['commas', 'lat,lon,gpm\n42.3725,-71.1023,1200\n42.3711,-71.0946,950'],
    ['semicolons and decimal commas', 'lat;lon;gpm\n42,3725;-71,1023;1200\n42,3711;-71,0946;950'],
    ['dots between thousands', 'lat;lon;gpm\n42,3725;-71,1023;1.200\n42,3711;-71,0946;950,0'],
    ['tabs', 'lat\tlon\tgpm\n42.3725\t-71.1023\t1200\n42.3711\t-71.0946\t950'],
    ['a BOM and CRLF', '\uFEFFlat,lon,gpm\r\n42.3725,-71.1023,1200\r\n42.3711,-71.0946,950\r\n'],
    ['blank rows', '\nlat,lon,gpm\n\n42.3725,-71.1023,1200\n,,\n42.3711,-71.0946,950\n\n'],
    ['a title row', 'Hydrants, 2026,\nlat,lon,gpm\n42.3725,-71.1023,1200\n42.3711,-71.0946,950'],
    ['a sep= line', 'sep=;\nlat;lon;gpm\n42.3725;-71.1023;1200\n42.3711;-71.0946;950'],
    ['"1,200" and a unit', 'lat,lon,gpm\n42.3725,-71.1023,"1,200"\n42.3711,-71.0946,950 GPM'],
    ['trailing delimiters', 'lat,lon,gpm\n42.3725,-71.1023,1200,\n42.3711,-71.0946,950,'],
    ['hemispheres', 'lat,lon,gpm\n42.3725° N,71.1023° W,1200\n42.3711,−71.0946,950'],
    ['full-width digits', 'lat,lon,gpm\n４２.3725,-71.1023,１２００\n42.3711,-71.0946,950'],
    ['GIS column names', 'Flow_gpm,LONG_,LATITUDE\n1200,-71.1023,42.3725\n950,-71.0946,42.3711'],
    ['X and Y in degrees', 'X,Y,HYDRANT_GPM\n-71.1023,42.3725,1200\n-71.0946,42.3711,950'],
  ])('gives the same hydrants with %s', (_description, text) => {
    expect(parseText(text)).toMatchObject({ hydrants: EXPECTED_HYDRANTS, rowErrors: [] });
  });

  it('counts a title, a blank row and a quoted line break in line numbers', () => {
    const text = 'Title\r\nlat,lon,gpm,note\r\n\r\n42.3,-71.1,900,"a\r\nb"\r\n42.4,-71.1,,';

    expect(parseText(text).rowErrors).toMatchObject([{ lineNumber: 6, code: 'missingFlow' }]);
  });

  it('does not read a flow in liters as GPM', () => {
    expect(parseText('lat,lon,flow_lpm\n42.3,-71.1,3800').mapping.gpm).toBeNull();
  });

  it('follows a mapping for columns whose names it does not know', () => {
    const columns = { lat: 'b', lon: 'a', gpm: 'c', label: null, address: null, status: null };

    const file = parseText('a,b,c\n-71.1023,42.3725,1200', {
      mapping: { ...columns, comments: [] },
    });

    expect(file.hydrants).toEqual([EXPECTED_HYDRANTS[0]]);
  });
});

describe('a bad row', () => {
  it.each([
    ['42.3,-71.1,', 'missingFlow'],
    ['42.3,-71.1,0', 'missingFlow'],
    ['42.3,-71.1,green', 'missingFlow'],
    ['42.3,-71.1,-500', 'invalidFlow'],
    ['42.3,-71.1,1000-1499', 'invalidFlow'],
    ['42.3,-71.1,1.200', 'ambiguousFlow'],
    ['42.3,-71.1,10001', 'flowTooHigh'],
    ['42.3,-71.1,1,200', 'tooManyValues'],
    [',-71.1,900', 'missingPosition'],
    ['north,-71.1,900', 'invalidPosition'],
    ['0,0,900', 'invalidPosition'],
    ['95,-71.1,900', 'invalidPosition'],
    ['-71.1,42.3,900', 'swappedPosition'],
  ])('%s is reported as %s', (row, code) => {
    expect(parseText(`lat,lon,gpm\n42.4,-71.1,900\n${row}`).rowErrors).toMatchObject([
      { lineNumber: 3, code },
    ]);
  });

  it('imports a missing flow as untested on request', () => {
    const file = parseText('lat,lon,gpm\n42.3,-71.1,', { allowMissingFlow: true });

    expect(file.hydrants).toMatchObject([{ gpm: null }]);
  });

  it('fails a flow above 10,000 even when missing flows are allowed', () => {
    expect(parseText('lat,lon,gpm\n42.3,-71.1,99999', { allowMissingFlow: true }).hydrants).toEqual(
      [],
    );
  });
});

describe('rejection', () => {
  it.each([
    [18, 2, undefined],
    [17, 2, 'tooManyBadRows'],
    [1, 1, undefined],
    [0, 1, 'tooManyBadRows'],
  ])('with %i good and %i bad rows is %s', (goodRowCount, badRowCount, expectedCode) => {
    expect(parseText(buildCsv(goodRowCount, badRowCount)).rejection?.code).toBe(expectedCode);
  });

  it('names projected coordinates and asks for WGS84', () => {
    const { rejection } = parseText('X,Y,gpm\n-9810447.9,5221416.7,900');

    expect(rejection?.message).toMatch(/projected.*WGS84/);
  });

  it('names missing position columns', () => {
    expect(parseText('name,gpm\nH-1,900').rejection?.code).toBe('positionColumnsMissing');
  });

  it.each([
    ['no header row', Buffer.from('41.019529,-81.491758\n41.020097,-81.491606'), /no header row/],
    ['text in a headerless file', Buffer.from('H-1,41.0195,-81.4917,Main St'), /no header row/],
    ['UTF-16', Buffer.from('\uFEFFlat,lon,gpm\n42.3,-71.1,900', 'utf16le'), /UTF-16/],
    ['Windows-1252', Buffer.from('lat,lon,gpm,note\n42.3,-71.1,900,café', 'latin1'), /not UTF-8/],
    ["a portal's status reply", Buffer.from('{"status":"Processing"}'), /not GeoJSON/],
    ['truncated JSON', Buffer.from('{"type":"FeatureCollection","features":['), /not GeoJSON/],
    ['an unclosed quote', Buffer.from('lat,lon,gpm\n42.3,-71.1,"900\n42.4,-71.1,900'), /line 2/],
    ['only a header', Buffer.from('lat,lon,gpm\n'), /no rows/],
    ['a line of a million cells', Buffer.from(`lat,lon,gpm\n${','.repeat(1e6)}`), /line over/],
    ['a million nested arrays', Buffer.from('['.repeat(1e6)), /objects and arrays/],
    ['a million blank lines', Buffer.from(`lat,lon,gpm${'\r'.repeat(1e6)}`), /250000 rows/],
    ['nothing', Buffer.from(''), /empty/],
  ])('names the cause for %s', (_description, bytes, expectedMessage) => {
    expect(() => parseHydrantFile(bytes, { allowMissingFlow: false })).toThrow(expectedMessage);
  });

  it('throws nothing but an ApiError, whatever the content', () => {
    const cell = fc.constantFrom(
      'lat',
      'lon',
      'gpm',
      '42.3',
      '-71,1',
      '"',
      ',',
      ';',
      '\n',
      '\r',
      '{',
      '[',
    );
    const text = fc.oneof(
      fc.array(cell, { maxLength: 30 }).map((cells) => cells.join('')),
      fc.jsonValue().map((value) => buildGeoJson({ geometry: value, properties: value })),
      fc.json(),
    );
    fc.assert(
      fc.property(text, (content) => {
        try {
          parseText(content);
        } catch (error) {
          expect(error).toBeInstanceOf(ApiError);
        }
      }),
      { numRuns: 1_000 },
    );
  });
});

describe('service status', () => {
  it.each([
    ['LIFECYCLESTATUS', 'ABN', false],
    ['LIFECYCLESTATUS', 'ACT', true],
    ['In service', 'no', false],
    ['In service', '', true],
    ['Out of service', 'yes', false],
    ['Out of service', 'no', true],
  ])('reads %s "%s" as isInService %s', (column, value, isInService) => {
    expect(parseText(`lat,lon,gpm,${column}\n42.3,-71.1,900,${value}`).hydrants).toMatchObject([
      { isInService },
    ]);
  });

  it('keeps a status that it does not understand as a comment', () => {
    expect(parseText('lat,lon,gpm,status\n42.3,-71.1,900,FLUSH').hydrants).toMatchObject([
      { comment: 'Status: FLUSH' },
    ]);
  });
});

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
