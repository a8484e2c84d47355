import { z } from 'zod';

const exportFormatSchema = z.enum(['pdf', 'ics214', 'xlsx', 'csv']).meta({ id: 'ExportFormat' });

export const exportQuerySchema = z.object({ format: exportFormatSchema });

export type ExportFormat = z.infer<typeof exportFormatSchema>;

export const FILE_TYPES: Record<ExportFormat, { contentType: string; suffix: string }> = {
  pdf: { contentType: 'application/pdf', suffix: 'report.pdf' },
  ics214: { contentType: 'application/pdf', suffix: 'ics-214.pdf' },
  xlsx: {
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    suffix: 'report.xlsx',
  },
  csv: { contentType: 'text/csv; charset=utf-8', suffix: 'log.csv' },
};
