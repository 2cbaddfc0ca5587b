import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoAttachment } from '../../hooks/usePhotoAttachment';
import { usePremium } from '../../hooks/usePremium';
import { t } from '../../locales';
import { space } from '../../theme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { PhotoAttachment } from './PhotoAttachment';

interface PhotoFieldProps {
  /** A `photoUrl`. */
  value: string | null;
  onChange: (photoUrl: string | null) => void;
  /** Lets the form hold its Save button while a photo uploads. */
  onBusyChange?: (uploading: boolean) => void;
  error?: string;
}

export function PhotoField({
  value,
  onChange,
  onBusyChange,
  error,
}: PhotoFieldProps): ReactElement {
  const { isPremium } = usePremium();
  const upload = usePhotoAttachment(onChange);
  useEffect(() => void onBusyChange?.(upload.uploading), [onBusyChange, upload.uploading]);

  return (
    <Field hideLabel label={t('photos.photo')} error={error}>
      <PhotoAttachment upload={upload} url={value} onRemove={() => onChange(null)} />
      {!value && !upload.photo && !upload.error && (
        <View style={styles.offer}>
          <Button
            compact
            variant="frosted"
            icon="camera-outline"
            label={t('photos.add')}
            onPress={upload.choose}
          />
          {!isPremium && <Badge tone="warning" icon="star" label={t('photos.premium')} />}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
