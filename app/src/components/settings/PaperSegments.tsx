import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui';
import { PAPERS, type PaperSize } from '@/printing/paper';

interface Props {
  value: PaperSize;
  onChange: (paper: PaperSize) => void;
}

export function PaperSegments(props: Props) {
  const { t } = useTranslation('print');
  const sizes = Object.keys(PAPERS) as PaperSize[];
  const options = sizes.map((value) => ({ value, label: t(`paper.${value}`) }));
  return <Segments {...props} label={t('paperSize')} options={options} />;
}
