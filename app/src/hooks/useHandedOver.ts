import { TabActions, useNavigation } from '@react-navigation/native';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * For a screen that a customer holds. However it is left, it lands on the job's Details, and never
 * on the Charges tab that it was opened from, where the costs and the margin are.
 */
export function useHandedOver(hasInput = false): () => void {
  const navigation = useNavigation();
  return useLeaveGuard(hasInput, () => {
    for (const { name, state } of navigation.getState()?.routes ?? []) {
      const target = (name === 'ServiceJob' || name === 'Delivery') && state?.key;
      if (target) navigation.dispatch({ ...TabActions.jumpTo('Details'), target });
    }
    navigation.goBack();
  });
}
