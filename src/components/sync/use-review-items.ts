import { useTranslation } from 'react-i18next';

import { useDepartmentServices } from '@/hooks/use-department-services';
import { useSession } from '@/hooks/use-session';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { groupBy } from '@/lib/group-by';
import { formatDateTime } from '@/lib/time';
import type { RefusedWrite } from '@/services/queue/types';

const EXPLAINED_CODES = [
  'authorNotAllowed',
  'callSignInUse',
  'dependencyRejected',
  'emailInUse',
  'emergencyOpen',
  'forbidden',
  'incidentClosed',
  'incidentDeleted',
  'integrationNotLinked',
  'lastAdmin',
  'notFound',
  'requestAlreadyDelivered',
  'simulationNotSent',
  'subscriptionInactive',
] as const;

/** Refusals that no later attempt can change. */
const FINAL_CODES = ['incidentDeleted', 'requestAlreadyDelivered', 'simulationNotSent'];

/** Refused writes that the user decides on together. */
export interface ReviewItem {
  id: string;
  writeIds: string[];
  title: string;
  reason: string;
  /** The server's own message, or the stored text of an unreadable write. */
  detail: string;
  lines: { id: string; time: string | null; text: string }[];
  canRetry: boolean;
}

/** One item for an incident's entries with the same reason, and one for each refused request. */
function getGroupKey(write: RefusedWrite): string {
  const { causeWriteId = write.id, code } = write.refusal;
  return write.type === 'entry' ? `${write.entry.incidentId}:${code}` : causeWriteId;
}

export function useReviewItems(): ReviewItem[] {
  const { t } = useTranslation();
  const { timezone } = useSession().department;
  const { incidents, queue } = useDepartmentServices();
  const states = useStoreSelector(incidents.store, (state) => state.states);
  const { refusedWrites, unreadableWrites } = useStoreSelector(queue.store, (state) => state);

  function getTitle(write: RefusedWrite): string {
    if (write.type === 'request') {
      return t(write.request.settingsEdit ? 'sync.review.settings' : 'sync.review.request');
    }
    const incident = states.get(write.entry.incidentId)?.incident;
    return incident?.address || incident?.type || t('sync.review.incident');
  }

  function toLine(write: RefusedWrite): ReviewItem['lines'][number] {
    return write.type === 'entry'
      ? { id: write.id, time: formatDateTime(write.entry.at, timezone), text: write.entry.text }
      : { id: write.id, time: null, text: write.request.description };
  }

  const groups = groupBy(refusedWrites, getGroupKey);
  const refusedItems = [...groups].flatMap(([id, writes]): ReviewItem[] => {
    const [write] = writes;
    if (!write) return [];
    const code = EXPLAINED_CODES.find((candidate) => candidate === write.refusal.code);
    const reason = t(`sync.review.reasons.${code ?? 'other'}`);
    const detail = code ? '' : write.refusal.message;
    const writeIds = writes.map((groupedWrite) => groupedWrite.id);
    const canRetry = !FINAL_CODES.includes(write.refusal.code);
    const lines = writes.map(toLine);
    return [{ id, writeIds, title: getTitle(write), reason, detail, lines, canRetry }];
  });
  const unreadableItems = unreadableWrites.map(({ id, rawText }): ReviewItem => ({
    id,
    writeIds: [id],
    title: t('sync.review.unreadable'),
    reason: t('sync.review.reasons.unreadable'),
    detail: rawText,
    lines: [],
    canRetry: false,
  }));
  return [...refusedItems, ...unreadableItems];
}

export function formatReviewItem({ title, reason, detail, lines }: ReviewItem): string {
  const lineTexts = lines.map(({ time, text }) => (time ? `${time}  ${text}` : text));
  return [title, ...lineTexts, reason, detail].filter(Boolean).join('\n');
}
