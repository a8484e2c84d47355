import { formatMemberName } from '@/lib/member-name';

import type { PersonInput } from './person-changes';

/** Log text for a group of people: "Capt Ortiz, FF Kim, 2 unnamed people". */
export function describePeople(people: readonly Pick<PersonInput, 'name' | 'rank'>[]): string {
  const names = people.flatMap(({ name, rank }) =>
    name ? [formatMemberName({ name, rank })] : [],
  );
  const unnamedCount = people.length - names.length;
  if (unnamedCount > 0) {
    names.push(`${unnamedCount} unnamed ${unnamedCount === 1 ? 'person' : 'people'}`);
  }
  return names.join(', ');
}
