import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isConfirmationVisible: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Call before navigating away from changes that were saved. */
  allowLeaving: () => void;
}

/** Holds back any action that would remove the screen while `isDirty`. Pair with DiscardDialog. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirmationVisible: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
