import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `hasPreviousStep`, a back button or gesture calls `showPreviousStep` and keeps the screen.
 * Any other navigation, such as that of a pressed reminder, leaves it.
 */
export function useStepBack(hasPreviousStep: boolean, showPreviousStep: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(hasPreviousStep, ({ data }) =>
    BACK_ACTION_TYPES.includes(data.action.type)
      ? showPreviousStep()
      : navigation.dispatch(data.action),
  );
}
