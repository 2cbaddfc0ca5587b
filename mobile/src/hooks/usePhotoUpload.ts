import { useEffect, useRef, useState } from 'react';
import type { PhotoTransfer } from '../api/photosApi';
import { t } from '../locales';
import { errorMessage } from '../services/errorMessage';
import { pickPhoto, type PhotoOrigin, type PickedPhoto } from '../services/pickPhoto';

interface UploadState {
  /** Picked, but not on the server yet. */
  photo?: PickedPhoto;
  /** From 0 to 1, while it uploads. */
  progress?: number;
  error?: string;
}

export interface PhotoUpload extends UploadState {
  uploading: boolean;
  /** The choice between camera and library is open. */
  choosing: boolean;
  choose: () => void;
  stopChoosing: () => void;
  pick: (origin: PhotoOrigin) => void;
  retry: () => void;
  cancel: () => void;
}

interface UploadOptions {
  send: (transfer: PhotoTransfer) => Promise<unknown>;
  /** Offers a square crop, for an avatar. */
  square?: boolean;
}

/** Takes one photo from the camera or library to the server. */
export function usePhotoUpload({ send, square = false }: UploadOptions): PhotoUpload {
  const [state, setState] = useState<UploadState>({});
  const [choosing, setChoosing] = useState(false);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const upload = async (photo: PickedPhoto): Promise<void> => {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const show = (next: UploadState): void => {
      if (!signal.aborted) setState(next);
    };
    // A last progress event can arrive after the outcome, and must not undo it.
    const onProgress = (progress: number): void =>
      setState((shown) => (shown.progress === undefined ? shown : { ...shown, progress }));

    show({ photo, progress: 0 });
    try {
      await send({ body: photo.bytes, signal, onProgress });
      show({});
    } catch (error) {
      show({ photo, error: errorMessage(error) });
    }
  };

  const pick = async (origin: PhotoOrigin): Promise<void> => {
    const result = await pickPhoto(origin, square);
    // Only now: iOS cannot present the picker while the sheet under it is closing.
    setChoosing(false);
    if (result.status === 'refused') setState({ error: t(`photos.${result.reason}`) });
    if (result.status === 'picked') await upload(result.photo);
  };

  return {
    ...state,
    uploading: state.progress !== undefined,
    choosing,
    choose: () => setChoosing(true),
    stopChoosing: () => setChoosing(false),
    pick,
    retry: () => (state.photo ? upload(state.photo) : setChoosing(true)),
    cancel: () => {
      running.current?.abort();
      setState({});
    },
  };
}
