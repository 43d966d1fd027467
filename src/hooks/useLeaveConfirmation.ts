import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

export interface LeaveConfirmation {
  confirm(): void;
  cancel(): void;
}

/** While `isRequired`, holds back each way of leaving the screen. Returns null until one is tried. */
export function useLeaveConfirmation(isRequired: boolean): LeaveConfirmation | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isRequired, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && {
      confirm() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
      cancel: () => setBlockedAction(null),
    }
  );
}
