import { type Statement } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useRef, useState } from 'react';
import { NotSaved } from '@/components/sync/NotSaved';
import {
  Box,
  Button,
  DetailRow,
  EmptyState,
  FormScroll,
  Header,
  Screen,
  Text,
  Wrap,
} from '@/components/ui';
import { useHandedOver } from '@/hooks/useHandedOver';
import { useMoney } from '@/hooks/useMoney';
import { useSaveSignature } from '@/hooks/useSaveSignature';
import { wordsOf } from '@/i18n';
import type { Pad } from '@/platform/SignaturePad';
import { createStyles } from '@/theme';
import { jobTitle } from '@/utils/jobTitle';
import { DeliveryWarnings } from './DeliveryWarnings';
import { NameField } from './NameField';
import { SigningArea } from './SigningArea';
import { StatementView } from './StatementView';

const t = wordsOf(['signature', 'print']);

interface Props {
  detail: JobDetail;
  present: Statement;
  completes: boolean;
}

export function SigningForm({ detail, present, completes }: Props) {
  const money = useMoney();
  const styles = useStyles();
  const pad = useRef<Pad>(null);
  const [name, setName] = useState('');
  const [checked, setChecked] = useState(false);
  const [hasMore, setHasMore] = useState(false);
  // From the first stroke, a download must not change what the ink stands under.
  const [underInk, setUnderInk] = useState<Statement | null>(null);
  const [padProblem, setPadProblem] = useState<'blank' | 'dot' | 'unreadable' | null>(null);
  const leave = useHandedOver(underInk !== null);
  const { saveSignature, failure } = useSaveSignature(detail, leave);
  const statement = underInk ?? present;
  const { purpose } = statement;
  const signerName = name.trim();

  async function accept() {
    setChecked(true);
    const image = await pad.current?.read().catch(() => undefined);
    if (image === undefined) return setPadProblem('unreadable');
    if (image === null) return setPadProblem(underInk ? 'dot' : 'blank');
    if (signerName !== '') await saveSignature({ signerName, statement, completes }, image);
  }
  function noteStroke() {
    setUnderInk(statement);
    setPadProblem(null);
  }
  function clear() {
    pad.current?.clear();
    setUnderInk(null);
    setPadProblem(null);
  }

  const header = <Header title={t(`title.${purpose}`)} subtitle={jobTitle(detail.job)} />;
  if (purpose === 'estimate' && statement.estimatedIds.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="reader-outline" title={t('answered.title')} hint={t('answered.hint')} />
      </Screen>
    );
  }
  const footer = (
    <>
      <NotSaved failure={failure} />
      <Wrap>
        <Button pill variant="outline" label={t('clear')} onPress={clear} style={styles.button} />
        <Button pill icon="checkmark" label={t('accept')} onPress={accept} style={styles.button} />
      </Wrap>
    </>
  );
  return (
    <Screen layout="fill" header={header} footer={footer}>
      <Box testID="statement" style={styles.above}>
        <FormScroll onMoreBelow={setHasMore}>
          <DeliveryWarnings detail={detail} />
          <NameField
            label={t('signer')}
            value={name}
            onChangeText={setName}
            error={checked && signerName === '' ? t('nameMissing') : null}
          />
          <StatementView statement={statement} />
        </FormScroll>
        {hasMore && (
          <Text aria-hidden variant="caption" color="primary" align="center" style={styles.more}>
            {t('more')}
          </Text>
        )}
      </Box>
      <Box style={styles.below}>
        <DetailRow
          strong
          testID="signed-total"
          label={t(`print:page.total.${purpose}`)}
          value={money(statement.total)}
        />
        <SigningArea
          ref={pad}
          hasTerms={statement.terms !== null}
          error={padProblem && t(padProblem)}
          onStroke={noteStroke}
        />
      </Box>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, space }) => ({
  above: { flex: 3 },
  more: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: space.xs,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  below: {
    flex: 2,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { flexGrow: 1 },
}));
