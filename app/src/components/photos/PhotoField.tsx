import { Box, Button, Text, useConfirm } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { describeFailure } from '@/utils/describeFailure';
import { PhotoSources } from './PhotoSources';
import type { PickedPhoto } from './pickedPhoto';
import { Thumbnail } from './Thumbnail';

const t = wordsOf('photos');

interface Props {
  label: string;
  photo: PickedPhoto | null;
  onChange: (photo: PickedPhoto | null) => void;
}

/** One photo in a form. The image stays on the device for as long as the form's draft names it. */
export function PhotoField({ label, photo, onChange }: Props) {
  const session = useSession();
  const { currency } = useAccount().company;
  const confirm = useConfirm();
  const styles = useStyles();

  async function keep(picked: PickedPhoto, jpeg: Uint8Array) {
    try {
      await session.keepImage(picked.id, jpeg);
    } catch (error) {
      void confirm({ ...describeFailure(error, currency), cancelLabel: null });
      return false;
    }
    onChange(picked);
    return true;
  }

  return (
    <Box style={styles.field}>
      <Text variant="label">{label}</Text>
      {photo ? (
        <Box style={styles.row}>
          <Thumbnail small photo={{ ...photo, remoteKey: null }} label={label} />
          <Button compact variant="dangerText" label={t('remove')} onPress={() => onChange(null)} />
        </Box>
      ) : (
        <PhotoSources quiet room={1} onPhoto={keep} />
      )}
    </Box>
  );
}

const useStyles = createStyles(({ space }) => ({
  field: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));
