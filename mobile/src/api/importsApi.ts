import type { QueryInput } from '@evenhouse/core/contracts/endpoint';
import { previewImport, type ImportPreview } from '@evenhouse/core/contracts/imports';
import { useEffect, useState } from 'react';
import { useHouse } from '../hooks/useHouse';
import { callApi } from './client';
import { onSocketEvent } from './socket';

const TYPING_PAUSE_MS = 300;

type PreviewQuery = QueryInput<typeof previewImport>;

interface PreviewState {
  /** The latest that has arrived. */
  preview?: ImportPreview;
  error?: unknown;
  isCurrent: boolean;
  retry: () => void;
}

/** Kept out of the query cache, which would store it and upload the file again at every refetch. */
export function useImportPreview(bytes: ArrayBuffer, query: PreviewQuery): PreviewState {
  const houseId = useHouse().house.id;
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ to?: string; preview?: ImportPreview; error?: unknown }>(
    {},
  );
  const request = JSON.stringify({ query, attempt });

  useEffect(() => {
    const asked = (JSON.parse(request) as { query: PreviewQuery }).query;
    const controller = new AbortController();
    const { signal } = controller;
    const show = (outcome: typeof answer): void => {
      if (!signal.aborted) setAnswer(({ preview }) => ({ to: request, preview, ...outcome }));
    };
    const ask = (): Promise<void> =>
      callApi(previewImport, { params: { houseId }, query: asked, body: bytes, signal }).then(
        (preview) => show({ preview }),
        (error: unknown) => show({ error }),
      );
    const timer = setTimeout(ask, asked.rates ? TYPING_PAUSE_MS : 0);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [bytes, houseId, request]);

  return { ...answer, isCurrent: answer.to === request, retry: () => setAttempt(attempt + 1) };
}

/** The share of an import's rows that the server has stored. */
export function useImportProgress(clientId: string): number {
  const [share, setShare] = useState(0);
  useEffect(
    () =>
      onSocketEvent(
        'import:progress',
        (event) => event.clientId === clientId && setShare(event.done / event.total),
      ),
    [clientId],
  );
  return share;
}
