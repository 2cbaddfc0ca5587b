import type { DocumentPickerAsset } from 'expo-document-picker';

export function readPickedFile({ file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new Response(file).arrayBuffer();
}
