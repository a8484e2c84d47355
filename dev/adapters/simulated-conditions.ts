export const CONDITIONS_STORAGE_KEY = 'bugle.dev.conditions';

/** A state of a device that a browser does not reach by itself. */
export type SimulatedCondition =
  'cameraDenied' | 'mapNeedsToken' | 'pdfUnreadable' | 'tileDownloadStalls';

/** Reads the comma-separated conditions under `CONDITIONS_STORAGE_KEY` in `localStorage`. */
export function isSimulated(condition: SimulatedCondition): boolean {
  return localStorage.getItem(CONDITIONS_STORAGE_KEY)?.split(',').includes(condition) ?? false;
}
