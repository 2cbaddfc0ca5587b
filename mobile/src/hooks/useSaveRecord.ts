import { useRef, useState } from 'react';
import * as z from '@evenhouse/core/zod';
import { ApiError, newClientId } from '../api/client';
import { t } from '../locales';

interface Saved {
  id: string;
  version: number;
}

interface Calls<Details> {
  create: (details: Details, clientId: string) => Promise<Saved>;
  update: (details: Details, saved: Saved) => Promise<Saved>;
}

const conflictSchema = z.object({ current: z.object({ id: z.string(), version: z.number() }) });

/** An editor's save, safe to repeat after a lost reply or after someone else's edit. */
export function useSaveRecord<Details>(
  opened: Saved | undefined,
  { create, update }: Calls<Details>,
): (details: Details) => Promise<Saved> {
  const [clientId] = useState(newClientId);
  const saved = useRef(opened);
  const sentBefore = useRef(new Set<string>());

  return async (details) => {
    if (!saved.current) {
      sentBefore.current.add(JSON.stringify(details));
      saved.current = await create(details, clientId);
      // Otherwise the answer may be an earlier try's record, and these values follow as an edit.
      if (sentBefore.current.size === 1) return saved.current;
    }
    try {
      return await update(details, saved.current);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'stale_version') throw error;
      saved.current = conflictSchema.parse(error.details).current;
      throw new ApiError(error.status, { ...error, message: t('forms.editConflict') });
    }
  };
}
