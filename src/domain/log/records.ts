import type { FieldWrite, IncidentRecord, IncidentState, RecordFields, RecordType } from './types';

const liveRecordsByMap = new WeakMap<object, readonly unknown[]>();

/** Lists undeleted records in creation order. The array changes only when one of its type does. */
export function listRecords<Type extends RecordType>(
  state: IncidentState,
  recordType: Type,
): readonly IncidentRecord<Type>[] {
  const recordMap = state.records[recordType];
  if (!liveRecordsByMap.has(recordMap)) {
    const liveRecords = [...recordMap.values()].filter((record) => record.deletedAt === null);
    liveRecordsByMap.set(recordMap, liveRecords);
  }
  // The cached array holds the values of recordMap.
  return liveRecordsByMap.get(recordMap) as readonly IncidentRecord<Type>[];
}

/** Returns undefined when `recordId` is null, unknown or deleted. */
export function getRecord<Type extends RecordType>(
  state: IncidentState,
  recordType: Type,
  recordId: string | null,
): IncidentRecord<Type> | undefined {
  const record = recordId === null ? undefined : state.records[recordType].get(recordId);
  return record?.deletedAt === null ? record : undefined;
}

export function getFieldWrite<Type extends RecordType>(
  state: IncidentState,
  recordType: Type,
  recordId: string,
  field: keyof RecordFields<Type> & string,
): FieldWrite | undefined {
  return state.records[recordType].get(recordId)?.fieldWrites[field];
}
