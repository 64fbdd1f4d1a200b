import {getDamagePhotoKey} from '@postnook/domain/intake/damagePhotos';
import {useMutation} from '@tanstack/react-query';
import {omitBy} from 'es-toolkit/object';
import {useState} from 'react';
import {useRuntime} from '@app/hooks/contexts';
import type {CaptureEdits} from '@app/store/captureQueueStore';
import {showErrorToast} from '@app/utils/toast';
import type {BatchEntry, EntryDetails} from '../batchEntries';

interface EntryEdit {
  id: string;
  edits: CaptureEdits;
}

/** Edits packages from the camera. An edit shows at once, is saved in order, and is undone when its save fails. */
export function useEntryEditor() {
  const {captureQueue, services} = useRuntime();
  const [editsById, setEditsById] = useState<Record<string, CaptureEdits>>({});

  function undoEdit({id, edits}: EntryEdit): void {
    setEditsById(all => ({...all, [id]: omitBy(all[id] ?? {}, (value, name) => value === edits[name])}));
  }

  const mutation = useMutation({
    scope: {id: 'editEntry'},
    mutationFn: ({id, edits}: EntryEdit) => captureQueue.editItem(id, edits),
    onError(error, edit) {
      undoEdit(edit);
      showErrorToast(error);
    },
  });

  const getDetails = ({id, details}: BatchEntry): EntryDetails => ({...details, ...editsById[id]});

  function editEntry({id}: BatchEntry, edits: CaptureEdits): void {
    setEditsById(all => ({...all, [id]: {...all[id], ...edits}}));
    mutation.mutate({id, edits});
  }

  async function addDamagePhoto(entry: BatchEntry, uri: string): Promise<void> {
    const key = getDamagePhotoKey(entry.id, services.createId());
    await captureQueue.storeDamagePhoto(key, await services.photos.shrinkPhoto(uri));
    editEntry(entry, {damagePhotoKeys: [...getDetails(entry).damagePhotoKeys, key]});
  }

  return {getDetails, editEntry, addDamagePhoto, isSaving: mutation.isPending};
}
