import { CommonActions, TabActions, useNavigation } from '@react-navigation/native';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * For a screen that a customer holds. However it is left, it lands on the job's Details with the
 * shop's own notes put away, and never on Charges, where the costs and the margin are.
 */
export function useHandedOver(hasInput = false): () => void {
  const navigation = useNavigation();
  return useLeaveGuard(hasInput, () => {
    const job = navigation.getState()?.routes.at(-2);
    if (job?.name === 'ServiceJob' || job?.name === 'Delivery') {
      // Tabs that have never been changed have no state, and are on Details already.
      if (job.state)
        navigation.dispatch({ ...TabActions.jumpTo('Details'), target: job.state.key });
      navigation.dispatch({ ...CommonActions.setParams({ handedOver: true }), source: job.key });
    }
    navigation.goBack();
  });
}
