import { entryIds } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, PageList } from '@/components/ui';
import { useConflicts } from '@/hooks/useConflicts';
import { useHistory } from '@/hooks/useHistory';
import { useJobParts } from '@/hooks/useParts';
import { wordsOf } from '@/i18n';
import { AssignedPartRow } from './AssignedPartRow';

const t = wordsOf('fieldwork');

export function PartsTab({ detail }: { detail: JobDetail }) {
  const navigation = useNavigation();
  const { job } = detail;
  const assigned = useJobParts(job.id)?.assigned;
  const conflicts = useConflicts(job.id);
  const entries = useHistory(job.id, { kinds: ['part'] });
  const assignerOf = (id: string) =>
    entries?.find((entry) => entry.id === entryIds.ofRow('partAssignments', id))?.authorId ?? null;
  return (
    <PageList
      above={
        <Button
          variant="outline"
          icon="add"
          label={t('parts.assign')}
          onPress={() => navigation.navigate('PartsPicker', { jobId: job.id })}
        />
      }
      data={assigned}
      keyExtractor={({ assignment }) => assignment.id}
      renderItem={({ item }) => (
        <AssignedPartRow
          {...item}
          detail={detail}
          assignedBy={assignerOf(item.assignment.id)}
          conflict={conflicts[item.assignment.id]}
        />
      )}
      ListEmptyComponent={
        assigned && (
          <EmptyState icon="cog-outline" title={t('parts.empty')} hint={t('parts.emptyHint')} />
        )
      }
    />
  );
}
