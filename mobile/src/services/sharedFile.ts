export interface SharedFile {
  /** With its extension, which is how iOS tells the type. */
  name: string;
  mimeType: string;
  /** Text is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}
