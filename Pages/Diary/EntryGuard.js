import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { AppState } from 'react-native';
import LeaveGuard from '../../Components/form/LeaveGuard';
import { dropDraft, keepDraft } from '../../Context/diary';
import { differsFrom, formValuesOf } from './entryForm';

const PAUSE_MS = 700;

/** Guards unsaved words: asks before leaving, and keeps a draft in case the app is closed. */
export default function EntryGuard({ day, entry, isDraftUnreadable, isDone }) {
  const values = useWatch();
  const hasChanges = differsFrom(formValuesOf(entry), values);
  // A draft that could not be read is left alone until a save or a deletion overtakes it.
  const isLeftAlone = isDraftUnreadable && !isDone;
  const needsDraft = hasChanges && !isDone && !isLeftAlone;
  const isDiscarded = useRef(false);

  useEffect(() => {
    if (!needsDraft) return;
    const keep = () => isDiscarded.current || keepDraft(day, entry, values);
    const timer = setTimeout(keep, PAUSE_MS);
    const subscription = AppState.addEventListener('change', keep);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [needsDraft, day, entry, values]);

  useEffect(() => {
    if (!needsDraft && !isLeftAlone) dropDraft(day);
  }, [needsDraft, isLeftAlone, day]);

  function discard() {
    isDiscarded.current = true;
    if (!isLeftAlone) dropDraft(day);
  }

  return <LeaveGuard hasChanges={hasChanges} isDone={isDone} onDiscard={discard} />;
}
