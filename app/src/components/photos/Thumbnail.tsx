import type { ImageRef } from '@field-service/sync';
import { Image, StyleSheet } from 'react-native';
import { Box, Icon, Spinner } from '@/components/ui';
import { useImage } from '@/hooks/useAttachmentImage';
import { createStyles } from '@/theme';

interface Props {
  photo: ImageRef;
  label: string;
  /** Otherwise it is as wide as its parent. */
  small?: boolean;
}

export function Thumbnail({ photo, label, small }: Props) {
  const { uri, isLost } = useImage(photo);
  const styles = useStyles();
  return (
    <Box style={[styles.frame, small && styles.small]}>
      {uri === undefined && <Spinner />}
      {uri === null && (
        <Icon
          name={isLost ? 'alert-circle-outline' : 'cloud-offline-outline'}
          color="muted"
          size={28}
        />
      )}
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          resizeMode="cover"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Box>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  small: { width: 96 },
}));
