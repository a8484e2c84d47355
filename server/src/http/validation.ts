import type { z } from 'zod';

import { httpErrors } from './errors.js';

const MAX_REPORTED_ISSUES = 5;
const MAX_MESSAGE_LENGTH = 1000;

function describeIssue(issue: z.core.$ZodIssue, rootName: string): string {
  const path = issue.path.join('.') || rootName;
  // Only numbers are echoed, because a string may be a password or a key.
  const received = typeof issue.input === 'number' ? `, received ${issue.input}` : '';
  return `${path}: ${issue.message}${received}`;
}

export function describeIssues(error: z.ZodError, rootName: string): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => describeIssue(issue, rootName))
    .join('; ')
    .slice(0, MAX_MESSAGE_LENGTH);
}

/** Returns the parsed value, or throws a 400 that names the invalid fields. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  rootName: string,
): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) throw httpErrors.invalidRequest(describeIssues(result.error, rootName));
  return result.data;
}
