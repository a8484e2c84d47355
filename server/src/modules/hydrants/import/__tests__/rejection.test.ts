import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ApiError } from '../../../../http/errors.js';
import { parseHydrantFile } from '../parse-hydrant-file.js';
import { buildCsv, buildGeoJson, parseText } from './hydrant-files.js';

describe('rejection', () => {
  it.each([
    [18, 2, undefined],
    [17, 2, 'tooManyBadRows'],
    [1, 1, undefined],
    [0, 1, 'tooManyBadRows'],
  ])('with %i valid and %i invalid rows is %s', (validRowCount, invalidRowCount, expectedCode) => {
    expect(parseText(buildCsv(validRowCount, invalidRowCount)).rejection?.code).toBe(expectedCode);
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
