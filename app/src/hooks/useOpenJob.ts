import type { Job } from '@field-service/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Field calls share the Service Job screen. */
export function useOpenJob() {
  const navigation = useNavigation();
  return useCallback(
    ({ id, type }: Pick<Job, 'id' | 'type'>) =>
      navigation.navigate(type === 'delivery' ? 'Delivery' : 'ServiceJob', { jobId: id }),
    [navigation],
  );
}
