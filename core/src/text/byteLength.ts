// Node, browsers and Hermes all have it, but core is typed for none of them in particular.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** In UTF-8. */
export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
