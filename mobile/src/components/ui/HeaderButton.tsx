import type { ReactElement } from 'react';
import { useTheme } from '../../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface HeaderButtonProps extends Pick<
  ButtonProps,
  'label' | 'spokenLabel' | 'loading' | 'disabled' | 'onPress'
> {
  icon: IconName;
}

/** The action beside a screen's title. Where the title needs the room, only its icon shows. */
export function HeaderButton(button: HeaderButtonProps): ReactElement {
  if (!useTheme().cramped) return <Button compact variant="frosted" {...button} />;
  return (
    <IconButton
      variant="frosted"
      icon={button.icon}
      label={button.spokenLabel ?? button.label}
      disabled={button.disabled || button.loading}
      onPress={button.onPress}
    />
  );
}
