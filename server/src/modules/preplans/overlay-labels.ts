import { findColumn } from './column-names.js';
import { cleanText } from './file-text.js';
import { toText } from './geojson.js';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from './schemas.js';

const NAME_PATTERNS = [/^(full)?name$/, /^(street|st|road|park|building)name$/, /^(street|label)$/];
const ADDRESS_PATTERNS = [/^(full|site|street)?(address|addr)$/];
const HOUSE_NUMBER_PATTERNS = [/^(addr|add|address|house|addrhouse|street|st)?(number|num)$/];
const STREET_PATTERNS = [/^(addr|full)?(street|st)(name|nm)?$/];

interface FeatureLabels {
  /** What the map prints: a name, or else the house number. */
  label: string;
  address: string;
}

/** Finds the name and address properties once, and returns a reader for each feature's. */
export function createLabelReader(
  propertyNames: string[],
): (properties: Record<string, unknown>) => FeatureLabels {
  const nameColumn = findColumn(propertyNames, NAME_PATTERNS);
  const addressColumn = findColumn(propertyNames, ADDRESS_PATTERNS);
  const houseNumberColumn = findColumn(propertyNames, HOUSE_NUMBER_PATTERNS);
  const streetColumn = findColumn(propertyNames, STREET_PATTERNS);

  return (properties) => {
    const getValue = (column: string | null): string =>
      column === null ? '' : toText(properties[column]);
    const parts = [getValue(houseNumberColumn), getValue(streetColumn)];
    const joinedAddress = parts.every(Boolean) ? parts.join(' ') : '';
    const address = cleanText(getValue(addressColumn) || joinedAddress, MAX_ADDRESS_LENGTH);
    const name = address && nameColumn === streetColumn ? '' : getValue(nameColumn);
    const houseNumber = /^\d\S*/.exec(address)?.[0] ?? '';
    return { label: cleanText(name || houseNumber, MAX_NAME_LENGTH), address };
  };
}
