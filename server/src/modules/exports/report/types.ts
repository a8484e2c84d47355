/** A `Date` cell is an instant; each renderer prints it in the department's time zone. */
export type ReportCell = string | number | Date | null;

export interface ReportColumn {
  header: string;
  /** Width in characters. The PDF scales the columns of a table to the page. */
  width: number;
}

export interface ReportRow {
  cells: ReportCell[];
  tone?: 'danger' | 'muted';
}

export interface ReportTable {
  title: string;
  columns: ReportColumn[];
  rows: ReportRow[];
  /** Printed in place of a table that has no rows. */
  emptyText: string;
}

export interface ReportField {
  label: string;
  value: ReportCell;
}

export interface ReportPhoto {
  takenAt: Date;
  caption: string;
  /** Null until the photo's device has uploaded it. */
  image: Uint8Array | null;
}

/** Identifies the incident in every export format. */
export interface ReportHeading {
  departmentName: string;
  timeZone: string;
  incidentId: string;
  incidentType: string;
  address: string;
  startedAt: Date;
  closedAt: Date | null;
  isSimulation: boolean;
  generatedAt: Date;
  preparer: { name: string; position: string };
}

/** The content of an incident report, independent of its file format. */
export interface IncidentReport {
  heading: ReportHeading;
  totals: ReportField[];
  details: ReportField[];
  sections: ReportTable[];
}

/** The content of FEMA's ICS 214 form. */
export interface ActivityLog {
  heading: ReportHeading;
  commanderNames: string[];
  resources: ReportTable;
  activities: ReportTable;
}
