import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE } from '@evenhouse/core/contracts/photos';

export type PhotoOrigin = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  bytes: Uint8Array;
}

export type PickResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' }
  | { status: 'refused'; reason: 'cameraDenied' | 'unreadable' | 'tooLarge' };

// The picker neither resizes nor converts, and the server cannot read an iPhone's HEIC.
async function toSmallJpeg(original: string): Promise<PickedPhoto> {
  const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
  const context = ImageManipulator.manipulate(original);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE) {
    const longerSide = image.width >= image.height ? 'width' : 'height';
    image = await context.resize({ [longerSide]: MAX_PHOTO_SIDE }).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true });
  const bytes = Uint8Array.from(atob(saved.base64 ?? ''), (char) => char.charCodeAt(0));
  return { uri: saved.uri, bytes };
}

/** Opens the camera or the library and prepares the chosen photo for upload. */
export async function pickPhoto(origin: PhotoOrigin, square: boolean): Promise<PickResult> {
  try {
    const picker = await import('expo-image-picker');
    if (origin === 'camera' && !(await picker.requestCameraPermissionsAsync()).granted) {
      return { status: 'refused', reason: 'cameraDenied' };
    }
    const launch = origin === 'camera' ? picker.launchCameraAsync : picker.launchImageLibraryAsync;
    const { assets } = await launch({
      mediaTypes: 'images',
      allowsEditing: square,
      aspect: [1, 1],
    });
    if (!assets?.[0]) return { status: 'cancelled' };

    const photo = await toSmallJpeg(assets[0].uri);
    if (photo.bytes.length > MAX_PHOTO_BYTES) return { status: 'refused', reason: 'tooLarge' };
    return { status: 'picked', photo };
  } catch {
    return { status: 'refused', reason: 'unreadable' };
  }
}
