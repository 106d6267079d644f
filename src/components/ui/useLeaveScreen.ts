import { useNavigation } from 'expo-router';
import { navigateBack } from './ScreenLayout';

/**
 * Returns `navigateBack` for use after an `await`. The function does nothing if the user has left
 * the calling screen in the meantime, since it would then close another screen.
 */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigateBack();
  };
}
