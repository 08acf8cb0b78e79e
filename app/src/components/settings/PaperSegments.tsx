import { Segments } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { PAPERS, type PaperSize } from '@/printing/paper';

const t = wordsOf('print');

interface Props {
  value: PaperSize;
  onChange: (paper: PaperSize) => void;
}

export function PaperSegments(props: Props) {
  const sizes = Object.keys(PAPERS) as PaperSize[];
  const options = sizes.map((value) => ({ value, label: t(`paper.${value}`) }));
  return <Segments {...props} label={t('paperSize')} options={options} />;
}
