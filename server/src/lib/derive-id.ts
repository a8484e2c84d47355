import { v5 } from 'uuid';

// The app derives ids in the same namespace, and stored logs depend on it.
const ID_NAMESPACE = '6f1d3c52-8b0e-4a57-9c41-2e7b5d90a3f8';

/** Returns the UUID that the server and every device compute for `parts`. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(parts.join(':'), ID_NAMESPACE);
}
