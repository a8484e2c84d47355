import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { type Marker, setMarkerNote } from '@/domain/map/marker-commands';
import { useRunCommand } from '@/hooks/use-run-command';

import { MarkerNoteInput } from './marker-note-input';

interface MarkerNoteSheetProps {
  marker: Marker;
  onClose: () => void;
}

export function MarkerNoteSheet({ marker, onClose }: MarkerNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const [note, setNote] = useState(marker.note);
  const isDirty = note.trim() !== marker.note;

  function saveNote(): void {
    if (!isDirty || runCommand(setMarkerNote, { markerId: marker.id, note: note.trim() }))
      onClose();
  }

  return (
    <Sheet
      size="sm"
      title={t(`map.markers.${marker.kind}`)}
      isDirty={isDirty}
      footer={<Button label={t('common.save')} className="flex-1" onPress={saveNote} />}
      onClose={onClose}
    >
      <MarkerNoteInput autoFocus value={note} onChangeText={setNote} onSubmitEditing={saveNote} />
    </Sheet>
  );
}
