import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../useAppNavigation';

const WAYS_BACK = ['GO_BACK', 'POP'];

/**
 * Makes the back button, key and swipe lead to the step before, not out of the screen. What it
 * returns leaves the screen.
 */
export function useStepBack(onBack: () => void) {
  const navigation = useAppNavigation();
  const leaving = useRef(false);
  usePreventRemove(true, ({ data: { action } }) => {
    if (!leaving.current && WAYS_BACK.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });

  return function leave() {
    leaving.current = true;
    navigation.goBack();
  };
}
