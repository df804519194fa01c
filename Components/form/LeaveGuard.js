import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Confirmation from '../Confirmation';

/**
 * Asks before a form with unsaved changes is left, by any way back. Once `leaveBy` is given, as
 * after a save, it is called without the question.
 */
export default function LeaveGuard({ hasChanges, leaveBy, onDiscard }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasChanges && !leaveBy, ({ data }) => setHeldAction(data.action));
  useEffect(() => {
    leaveBy?.(navigation);
  }, [leaveBy, navigation]);

  return (
    heldAction && (
      <Confirmation
        title="Discard your changes?"
        message="What you typed here has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onCancel={() => setHeldAction(null)}
        onConfirm={() => {
          setHeldAction(null);
          onDiscard?.();
          navigation.dispatch(heldAction);
        }}
      />
    )
  );
}
