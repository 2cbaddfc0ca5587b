import { create } from 'zustand';
import { newClientId } from '../../api/client';
import { discardItem, enqueue, type OutboxItem } from '../../stores/outbox';
import { useSession } from '../../stores/session';

interface Draft {
  text: string;
  photoUrl: string | null;
  /** A refused message that is being rewritten. It stays in the outbox until this is sent. */
  replaces?: OutboxItem;
}

const BLANK: Draft = { text: '', photoUrl: null, replaces: undefined };

// Outside the screen, so that a look into another house loses nothing that was typed.
const useDrafts = create<Record<string, Draft>>(() => ({}));

const keyOf = (houseId: string): string => `${useSession.getState().user?.id} ${houseId}`;
const draftOf = (houseId: string): Draft => useDrafts.getState()[keyOf(houseId)] ?? BLANK;

export function useDraft(houseId: string): Draft {
  return useDrafts(() => draftOf(houseId));
}

export function changeDraft(houseId: string, changes: Partial<Draft>): void {
  const draft = { ...draftOf(houseId), ...changes };
  useDrafts.setState({ [keyOf(houseId)]: draft.text || draft.photoUrl ? draft : BLANK });
}

/** Puts a message back in the composer, ahead of whatever has been typed there since. */
function putBack(houseId: string, { text, photoUrl, replaces }: Draft): void {
  const typed = draftOf(houseId);
  changeDraft(houseId, {
    text: [text, typed.text].filter(Boolean).join('\n'),
    photoUrl: typed.photoUrl ?? photoUrl,
    replaces,
  });
}

export function reopenUnsent(item: OutboxItem<'message'>): void {
  if (draftOf(item.houseId).replaces?.id === item.id) return;
  const { text, photoUrl = null } = item.payload;
  putBack(item.houseId, { text, photoUrl, replaces: item });
}

/** Clears the composer first, so that a second tap or quick typing cannot catch the old text. */
export async function sendDraft(houseId: string): Promise<void> {
  const draft = draftOf(houseId);
  changeDraft(houseId, BLANK);
  try {
    await enqueue('message', {
      clientId: newClientId(),
      text: draft.text.trim(),
      photoUrl: draft.photoUrl,
    });
  } catch (error) {
    putBack(houseId, draft);
    throw error;
  }
  if (draft.replaces) await discardItem(draft.replaces);
}
