import { describe, expect, it } from 'vitest';

import { parseText } from './hydrant-files.js';

const NO_DETAILS = { label: '', address: '', comment: '', isInService: true };
const EXPECTED_HYDRANTS = [
  { lat: 42.3725, lon: -71.1023, gpm: 1200, ...NO_DETAILS },
  { lat: 42.3711, lon: -71.0946, gpm: 950, ...NO_DETAILS },
];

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
