import { uploadHousePhoto } from '../api/photosApi';
import { useHouse } from './useHouse';
import { usePhotoUpload, type PhotoUpload } from './usePhotoUpload';
import { usePremium } from './usePremium';

/** Uploads a photo for a record of the current house. Without premium, `choose` opens the Paywall. */
export function usePhotoAttachment(onUploaded: (photoUrl: string) => void): PhotoUpload {
  const { house } = useHouse();
  const { requirePremium } = usePremium();
  const upload = usePhotoUpload({
    send: (transfer) => uploadHousePhoto(house.id, transfer).then(onUploaded),
  });
  return {
    ...upload,
    choose: () => {
      if (requirePremium()) upload.choose();
    },
  };
}
