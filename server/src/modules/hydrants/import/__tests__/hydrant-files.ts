import {
  type ParsedHydrantFile,
  parseHydrantFile,
  type ParseOptions,
} from '../parse-hydrant-file.js';

export function parseText(text: string, options: Partial<ParseOptions> = {}): ParsedHydrantFile {
  return parseHydrantFile(Buffer.from(text), { allowMissingFlow: false, ...options });
}

export function buildCsv(validRowCount: number, invalidRowCount: number): string {
  const validRows = Array.from(
    { length: validRowCount },
    (_item, index) => `42.${index + 1},-71.1,1000`,
  );
  return ['lat,lon,gpm', ...validRows, ...Array<string>(invalidRowCount).fill('42.3,-71.1,')].join(
    '\n',
  );
}

export function buildGeoJson(...features: object[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export function buildPoint(
  properties: object,
  coordinates: unknown[] = [-71.1023, 42.3725],
): object {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}
