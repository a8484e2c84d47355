import { closeIncident } from '@/domain/closing/close-incident';
import { addNote } from '@/domain/notes/notes';
import { assumeCommand, recordRadioTransfer } from '@/domain/transfer/command-changes';

import { startSeededIncident } from './incident-writer';
import type { SeedContext } from './types';

const NINE_DAYS_IN_MINUTES = 9 * 24 * 60;

/** A closed brush fire whose command went to a mutual-aid chief by radio, and came back. */
export async function seedCommandTransfers({ admin }: SeedContext): Promise<void> {
  const incident = await startSeededIncident(admin, {
    incidentType: 'Brush fire',
    address: 'County line, Quarry Road',
    minutesAgo: NINE_DAYS_IN_MINUTES,
  });
  incident.run(addNote, { text: 'About 3 acres, running east into Lakeview’s district' }, 4);
  incident.run(recordRadioTransfer, { name: 'Chief Okafor (Lakeview)', memberId: null }, 18);
  incident.run(addNote, { text: 'Contained. Lakeview clearing, mop-up is ours' }, 95);
  incident.run(assumeCommand, undefined, 97);
  incident.run(closeIncident, undefined, 140);
  await incident.upload();
}
