import type { JobDetail } from '@field-service/sync';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JobGate } from '@/components/job/JobGate';
import { PaperSegments } from '@/components/settings/PaperSegments';
import { Banner, Box, Button, Header, Loading, Screen, Text, Wrap } from '@/components/ui';
import { usePrintout } from '@/hooks/usePrintout';
import { useSettings } from '@/hooks/useSettings';
import type { RootParams } from '@/navigation/routes';
import { PaperView } from '@/platform/PaperView';
import { print, sharePdf } from '@/platform/printer';
import { PRINTED_DOCUMENTS, type Wanted } from '@/printing/documents';
import { createStyles } from '@/theme';
import { describeThrown } from '@/utils/describeFailure';

export function PrintPreviewScreen({
  route: { params },
}: NativeStackScreenProps<RootParams, 'PrintPreview'>) {
  // An address can hold any word.
  const document = PRINTED_DOCUMENTS.find((each) => each === params.document) ?? 'receipt';
  const wanted = { document, rowId: params.rowId };
  return (
    <JobGate jobId={params.jobId}>
      {(detail) => <Preview detail={detail} wanted={wanted} />}
    </JobGate>
  );
}

function Preview({ detail, wanted }: { detail: JobDetail; wanted: Wanted }) {
  const { t } = useTranslation('print');
  const styles = useStyles();
  const { settings, change } = useSettings();
  const printout = usePrintout(detail, wanted, settings?.paper ?? 'a4');
  const [problem, setProblem] = useState<{ title: string; message: string } | null>(null);
  const header = <Header title={t('title')} subtitle={printout?.title} />;
  if (!settings || !printout)
    return (
      <Screen header={header}>
        <Loading />
      </Screen>
    );

  // Success is never announced: the system does not say whether anything was printed.
  const attempt = (action: typeof print, explain: (error: unknown) => typeof problem) => () => {
    setProblem(null);
    return action(printout).catch((error: unknown) => setProblem(explain(error)));
  };
  const notShared = (error: unknown) => ({
    title: t('notShared.title'),
    message: describeThrown(error),
  });
  const noPrinter = () => ({
    title: t('noPrinter.title'),
    message: t(sharePdf ? 'noPrinter.orShare' : 'noPrinter.inBrowser'),
  });

  return (
    <Screen
      layout="fill"
      header={header}
      footer={
        <>
          {problem && <Banner tone="error" {...problem} />}
          <Wrap>
            {sharePdf && (
              <Button
                pill
                variant="outline"
                label={t('share')}
                onPress={attempt(sharePdf, notShared)}
                style={styles.button}
              />
            )}
            <Button
              pill
              icon="print"
              label={t('print')}
              onPress={attempt(print, noPrinter)}
              style={styles.button}
            />
          </Wrap>
          {!sharePdf && (
            <Text variant="caption" color="muted" align="center">
              {t('pdfFromDialog')}
            </Text>
          )}
        </>
      }
    >
      <Box style={styles.preview}>
        <PaperSegments value={settings.paper} onChange={(paper) => change({ paper })} />
        <Box style={styles.paper}>
          <PaperView html={printout.html} label={printout.title} />
        </Box>
      </Box>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  preview: { flex: 1, gap: space.md, paddingHorizontal: space.gutter },
  paper: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  button: { flexGrow: 1 },
}));
