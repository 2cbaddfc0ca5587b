import type { ReactElement } from 'react';
import { t } from '../../locales';
import { Button, type ButtonProps } from './Button';

/** In the header of a screen that shows one record. */
export function EditButton(button: Pick<ButtonProps, 'onPress' | 'spokenLabel'>): ReactElement {
  return (
    <Button compact variant="frosted" icon="create-outline" label={t('common.edit')} {...button} />
  );
}
