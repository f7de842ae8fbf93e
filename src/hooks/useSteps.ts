import { clamp } from 'es-toolkit';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { goBack } from '../services/navigation';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

interface Steps {
  index: number;
  goTo: (index: number) => void;
  back: () => void;
}

/** Steps within one screen. Android's back button and iOS's back swipe go one step back before they leave it. */
export function useSteps(count: number): Steps {
  const navigation = useNavigation();
  const [index, setIndex] = useState(0);
  const goTo = (next: number): void => setIndex(clamp(next, 0, count - 1));
  usePreventRemove(index > 0, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) goTo(index - 1);
    else navigation.dispatch(action);
  });
  return { index, goTo, back: () => (index > 0 ? goTo(index - 1) : goBack()) };
}
