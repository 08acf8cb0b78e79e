import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { wordsOf } from '@/i18n';
import { createStyles, useTheme } from '@/theme';
import { IconButton } from './IconButton';
import { Box } from './primitives';
import { Text } from './Text';

const t = wordsOf('common');

interface Props {
  title: string;
  subtitle?: string;
  /** `menu` on the drawer's own screens. */
  leading?: 'back' | 'menu';
  action?: ComponentProps<typeof IconButton>;
}

export function Header({ title, subtitle, leading = 'back', action }: Props) {
  const navigation = useNavigation();
  const { tightFontScale } = useTheme();
  const styles = useStyles();
  const line = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: tightFontScale,
  } as const;
  return (
    <Box style={styles.bar}>
      {leading === 'menu' ? (
        <IconButton
          icon="menu"
          label={t('menu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <Box style={styles.titles}>
        <Text role="heading" variant="heading" {...line}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" {...line}>
            {subtitle}
          </Text>
        ) : null}
      </Box>
      <Box style={styles.action}>{action && <IconButton {...action} />}</Box>
    </Box>
  );
}

const useStyles = createStyles(({ size, space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.header,
    paddingHorizontal: space.xs,
  },
  titles: { flex: 1 },
  action: { width: size.touch },
}));
