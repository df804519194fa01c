import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Confirmation from '../Confirmation';

const goBack = (navigation) => navigation.goBack();

/**
 * Asks before a form with unsaved changes is left, by any way back. Once the form `isDone`, it
 * leaves without the question.
 */
export default function LeaveGuard({ hasChanges, isDone, leave = goBack, onDiscard }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasChanges && !isDone, ({ data }) => setHeldAction(data.action));
  useEffect(() => {
    if (isDone) leave(navigation);
  }, [isDone, leave, navigation]);

  return (
    heldAction && (
      <Confirmation
        title="Discard your changes?"
        message="What you entered here has not been saved."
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
