import type { Attachment } from '@field-service/domain';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Spinner } from '@/components/ui';
import { useAttachmentImage } from '@/hooks/useAttachmentImage';
import { createStyles } from '@/theme';

interface Props {
  photo: Attachment;
  label: string;
  resizeMode: 'cover' | 'contain';
  /** Shown while the file is out of reach. */
  absent: ReactNode;
}

export function PhotoImage({ photo, label, resizeMode, absent }: Props) {
  const uri = useAttachmentImage(photo);
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {uri === undefined && <Spinner />}
      {uri === null && absent}
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
}));
