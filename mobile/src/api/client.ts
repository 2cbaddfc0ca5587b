import {
  fillPath,
  type BodyInput,
  type Endpoint,
  type PathParams,
  type QueryInput,
  type ResponseOf,
} from '@evenhouse/core/contracts/endpoint';
import { errorBodySchema, type ErrorBody } from '@evenhouse/core/contracts/errors';
import { fieldErrors } from '@evenhouse/core/locales/fieldErrors';
import axios from 'axios';
import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { currentLanguage, t } from '../locales';
import { setReachable } from '../stores/connection';
import { useSession } from '../stores/session';
import { serverUrl } from './serverUrl';

const TIMEOUT_MS = 15_000;
export const FILE_TIMEOUT_MS = 180_000;

/** A refusal by the server or, with status 0, no answer from it. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: ErrorBody['fields'];
  readonly details: ErrorBody['details'];

  constructor(status: number, { code, message, fields, details }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

export function offlineError(): ApiError {
  return new ApiError(0, { code: 'offline', message: t('sync.needsConnection') });
}

/** Sending the same again cannot help. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status)
  );
}

export interface CallInput<E extends Endpoint> {
  params?: Partial<PathParams<E>>;
  query?: QueryInput<E>;
  body?: E extends { rawBody: object } ? Uint8Array | ArrayBuffer : BodyInput<E>;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** How much of the body has gone, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E> = {},
): Promise<ResponseOf<E>> {
  const { params, query, body, signal, timeoutMs, onProgress } = input;
  const invalid = endpoint.body?.safeParse(body ?? {}).error;
  if (invalid) {
    throw new ApiError(400, {
      code: 'invalid_request',
      message: t('errors.invalid_request'),
      fields: fieldErrors(invalid, t),
    });
  }

  const { token } = useSession.getState();
  const { status, data } = await axios<unknown>(
    `${serverUrl}/api${fillPath(endpoint.path, params)}`,
    {
      method: endpoint.method,
      params: query,
      data: body,
      signal,
      timeout:
        timeoutMs ?? (endpoint.rawBody || endpoint.responseType ? FILE_TIMEOUT_MS : TIMEOUT_MS),
      validateStatus: null,
      onUploadProgress: onProgress && (({ progress = 0 }): void => onProgress(progress)),
      headers: {
        'Accept-Language': currentLanguage(),
        ...(endpoint.rawBody && { 'Content-Type': endpoint.rawBody.contentTypes[0] }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    },
  ).catch((error: unknown) => {
    if (!axios.isCancel(error)) setReachable(false);
    throw offlineError();
  });

  setReachable(status < 502);
  if (status < 400) return endpoint.response.parse(data) as ResponseOf<E>;
  const refusal = errorBodySchema.safeParse(data).data;
  // Whatever a proxy or a hotel's Wi-Fi page answers is no verdict of our server.
  if (!refusal) throw new ApiError(503, { code: 'unavailable', message: t('errors.unavailable') });
  if (refusal.code === 'unauthenticated') await useSession.getState().expire(token);
  throw new ApiError(status, refusal);
}

export function newClientId(): string {
  return uuid({ random: getRandomBytes(16) });
}
