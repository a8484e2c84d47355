import { formatMemberName, getInitials } from '../member-name';

describe('formatMemberName', () => {
  it.each([
    ['Dana Morgan', 'Battalion Chief', 'BC Morgan'],
    ['Luis Ortiz Jr.', 'Captain', 'Capt Ortiz'],
    ['Kim Lee', 'Chaplain', 'Chaplain Lee'],
    ['Kim Lee', '', 'Kim Lee'],
  ])('formats %s with rank "%s" as %s', (name, rank, expected) => {
    expect(formatMemberName({ name, rank })).toBe(expected);
  });
});

describe('getInitials', () => {
  it.each([
    ['Dana Lee Morgan', 'DM'],
    ['cher', 'C'],
  ])('abbreviates %s as %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
