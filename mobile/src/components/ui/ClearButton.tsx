import type { ReactElement } from 'react';
import { t } from '../../locales';
import { IconButton } from './IconButton';

interface ClearButtonProps {
  /** The label of the field that it empties. */
  label: string;
  onPress: () => void;
}

export function ClearButton({ label, onPress }: ClearButtonProps): ReactElement {
  return (
    <IconButton icon="close-circle" label={t('common.clearField', { label })} onPress={onPress} />
  );
}
