import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HouseContext } from '../../hooks/useHouse';
import { t } from '../../locales';
import { goBack, isFirstScreen } from '../../navigation/goBack';
import { routeNamed } from '../../navigation/routes';
import { growth, useStyles, type Theme } from '../../theme';
import { IconButton } from './IconButton';
import { Label } from './Label';

export interface ScreenHeaderProps {
  title: string;
  /** Small green capitals over the title. On a house's screen, its name unless given. */
  eyebrow?: string;
  /** At the right: frosted icon buttons, or one compact button. */
  actions?: ReactNode;
}

const LONG_TITLE = 28;

export function ScreenHeader({ title, eyebrow, actions }: ScreenHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  // Both are missing on the error screen, which stands outside the navigator.
  const navigation = useContext(NavigationContext);
  const name = useContext(NavigationRouteContext)?.name ?? '';
  const modal = routeNamed(name)?.modal;
  const houseName = useContext(HouseContext)?.house.name;
  const over = eyebrow ?? houseName;
  const pushed = navigation && !isFirstScreen(navigation, name);
  useLayoutEffect(() => navigation?.setOptions({ title }), [navigation, title]);

  return (
    <View style={styles.header}>
      {pushed && (
        <IconButton
          variant="frosted"
          icon={modal ? 'close' : 'chevron-back'}
          label={t(modal ? 'common.close' : 'common.back')}
          onPress={() => goBack(navigation)}
        />
      )}
      <View style={styles.titles}>
        {over ? (
          <Label
            variant="overline"
            tone="brand"
            numberOfLines={1}
            maxFontSizeMultiplier={growth.display}
          >
            {over}
          </Label>
        ) : null}
        <Label
          variant={!pushed ? 'display' : title.length > LONG_TITLE ? 'heading' : 'title'}
          level={1}
          maxFontSizeMultiplier={title.length > LONG_TITLE ? growth.display : undefined}
        >
          {title}
        </Label>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const createStyles = ({ gutter, space }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      // An icon button's disc is a little smaller than its target.
      paddingHorizontal: gutter - space.xs,
      paddingTop: space.md,
      paddingBottom: space.sm,
    },
    titles: { flex: 1, paddingHorizontal: space.xs },
    actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '50%' },
  });
