import { StackActions, useNavigation } from '@react-navigation/native';

/** The returned function goes back to the editor below this screen, or replaces this screen when there is none. */
export function useOpenPracticeEditor() {
  const navigation = useNavigation();
  return (practiceId: string) => navigation.dispatch(StackActions.popTo('PracticeEditor', { practiceId }));
}
