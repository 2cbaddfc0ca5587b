import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { growth, size, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { HouseChoices } from './HouseChoices';

/** The house's name in Home's header, which opens the list of houses. */
export function HouseSwitcher(): ReactElement {
  const { house } = useHouse();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Touchable
        aria-label={t('houses.picker.switch', { house: house.name })}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <Label
          variant="overline"
          tone="brand"
          numberOfLines={1}
          maxFontSizeMultiplier={growth.title}
          style={styles.name}
        >
          {house.name}
        </Label>
        <Icon name="chevron-down" size={14} tone="brand" />
      </Touchable>
      {open && (
        <Sheet title={t('houses.picker.title')} onClose={close}>
          <HouseChoices onChosen={close} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
});
