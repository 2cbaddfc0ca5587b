import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { newClientId } from '../../api/client';
import { discardItem, enqueue, type OutboxItem } from '../../stores/outbox';
import { useSession } from '../../stores/session';
import { draftKey } from '../../stores/storageKeys';

interface Draft {
  text: string;
  photoUrl: string | null;
  /** A refused message that is being rewritten. It stays in the outbox until this is sent. */
  replaces?: OutboxItem;
}

const BLANK: Draft = { text: '', photoUrl: null, replaces: undefined };

// Outside the screen and stored, so that neither another house nor a restart loses what was typed.
const useDrafts = create<Record<string, Draft>>(() => ({}));

const keyOf = (houseId: string): string => draftKey(useSession.getState().user?.id ?? '', houseId);
const draftOf = (houseId: string): Draft => useDrafts.getState()[keyOf(houseId)] ?? BLANK;

async function restore(key: string): Promise<void> {
  const stored = await AsyncStorage.getItem(key);
  if (stored) useDrafts.setState((drafts) => ({ [key]: JSON.parse(stored) as Draft, ...drafts }));
}

export function useDraft(houseId: string): Draft {
  useEffect(() => void restore(keyOf(houseId)), [houseId]);
  return useDrafts(() => draftOf(houseId));
}

export function changeDraft(houseId: string, changes: Partial<Draft>): void {
  const draft = { ...draftOf(houseId), ...changes };
  const key = keyOf(houseId);
  const isBlank = !draft.text && !draft.photoUrl;
  useDrafts.setState({ [key]: isBlank ? BLANK : draft });
  const storing = isBlank
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(draft));
  // With a full storage, the draft lasts only while the app runs.
  storing.catch(() => undefined);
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
