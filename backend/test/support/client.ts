import { fillPath, type Endpoint, type ResponseOf } from '@evenhouse/core/contracts/endpoint';

export interface CallInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  /** JSON, or the text or bytes of an endpoint that takes a file. */
  body?: unknown;
  headers?: Record<string, string>;
}

export function createClient(
  baseUrl: string,
  token?: string,
  defaultParams: Record<string, string> = {},
) {
  /** Answers with whatever came back, refusals too. */
  async function send(
    endpoint: Pick<Endpoint, 'method' | 'path' | 'rawBody'>,
    input: CallInput = {},
  ) {
    const url = new URL(
      `/api${fillPath(endpoint.path, { ...defaultParams, ...input.params })}`,
      baseUrl,
    );
    for (const [name, value] of Object.entries(input.query ?? {})) {
      if (value !== undefined && value !== null) url.searchParams.set(name, String(value));
    }
    const response = await fetch(url, {
      method: endpoint.method.toUpperCase(),
      redirect: 'manual',
      headers: {
        'content-type': endpoint.rawBody?.contentTypes[0] ?? 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...input.headers,
      },
      body: endpoint.rawBody ? (input.body as string) : JSON.stringify(input.body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  /** Answers with the body, checked against its contract; a refusal throws `{status, code, …}`. */
  async function call<E extends Endpoint>(endpoint: E, input?: CallInput): Promise<ResponseOf<E>> {
    const { status, body } = await send(endpoint, input);
    if (status >= 400) {
      const message = `${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`;
      throw Object.assign(new Error(message), {
        status,
        code: body.code,
        fields: body.fields,
        details: body.details,
      });
    }
    return (endpoint.responseType ? body : endpoint.response.parse(body)) as ResponseOf<E>;
  }

  return { send, call };
}
