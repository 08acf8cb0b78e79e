import { storageFailed } from '@field-service/sync';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface Printout {
  title: string;
  html: string;
  paper: { widthMm: number; heightMm: number; marginMm: number };
}

const POINTS_PER_MM = 72 / 25.4;

function layout({ html, paper }: Printout) {
  const points = (mm: number) => Math.round(mm * POINTS_PER_MM);
  // Android takes its margins from the page's style sheet, and iOS from here.
  const margin = points(paper.marginMm);
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { html, width: points(paper.widthMm), height: points(paper.heightMm), margins };
}

/**
 * Opens the system's print dialog. Throws where printing is unavailable or fails. Resolving does
 * not mean that anything was printed: Android resolves as soon as the dialog opens.
 */
export async function print(printout: Printout): Promise<void> {
  try {
    await printAsync(layout(printout));
  } catch (error) {
    const cancelled = (error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE';
    if (!cancelled) throw error;
  }
}

/** Null where only the print dialog can make a PDF. */
export const sharePdf: ((printout: Printout) => Promise<void>) | null = async (printout) => {
  const { uri } = await printToFileAsync(layout(printout)).catch(storageFailed);
  const named = new File(Paths.cache, `${printout.title.replace(/[^\w-]+/g, '-')}.pdf`);
  await new File(uri).move(named, { overwrite: true }).catch(storageFailed);
  await shareAsync(named.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: printout.title,
  });
};
