import { useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import AppText from '../../Components/AppText';
import Confirmation from '../../Components/Confirmation';
import Deferred from '../../Components/Deferred';
import Field from '../../Components/form/Field';
import TextField from '../../Components/form/TextField';
import { useCheckedForm } from '../../Components/form/useCheckedForm';
import Notice from '../../Components/Notice';
import Panel from '../../Components/Panel';
import PillButton from '../../Components/PillButton';
import StackScreen from '../../Components/StackScreen';
import { deleteEntry, saveEntry } from '../../Context/diary';
import { useProfiles } from '../../Context/ProfilesContext';
import { useToday } from '../../Context/TodayContext';
import { toastDone } from '../../Device/toast';
import { nearestCoveredDate } from '../../Engine/calendar/dates';
import { fullDate } from '../../Engine/calendar/dateWords';
import { MOOD_NAMES, STRESS_NAMES } from '../../Engine/diary/measures';
import { sajuChart } from '../../Engine/saju/chart';
import { dailyGlance } from '../../Engine/saju/readings/dailyGlance';
import { layout } from '../../styles/tokens';
import { entryFieldsOf, entrySchema, formValuesOf } from './entryForm';
import EntryGuard from './EntryGuard';
import JournalField from './JournalField';
import ScaleField from './ScaleField';
import StepsField from './StepsField';

/** `day` fixes the profile and the date, so neither midnight nor a switch can misfile the entry. */
export default function EntryEditor({ day, entry, unsavedForm, draftProblem }) {
  const { date, profileId } = day;
  const { profiles } = useProfiles();
  const [profile] = useState(() => profiles.find(({ id }) => id === profileId));
  const isOwnersToday = useToday() === date && profileId === profiles[0]?.id;
  const { question, score } = useMemo(
    () => dailyGlance(sajuChart(profile), profile, nearestCoveredDate(date)),
    [profile, date],
  );
  const form = useCheckedForm(entrySchema, { ...formValuesOf(entry), ...unsavedForm });
  const [isDone, setIsDone] = useState(false);
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);

  async function finish(write, news) {
    if (!(await write)) return;
    toastDone(news);
    setIsDone(true);
  }

  const save = form.handleSubmit((values) =>
    finish(saveEntry(profile, date, entryFieldsOf(values)), 'Entry saved'),
  );

  return (
    <FormProvider {...form}>
      <StackScreen
        title={fullDate(date)}
        footer={
          <>
            {entry && (
              <PillButton
                label="Delete"
                look="quietDanger"
                onPress={() => setIsAskingToDelete(true)}
              />
            )}
            <PillButton label="Save" onPress={save} style={layout.fill} />
          </>
        }
      >
        <Panel>
          <AppText variant="note">
            {profile.name} · fortune score {entry?.fortuneScore ?? score.total}
          </AppText>
          {draftProblem && (
            <Notice>
              Unsaved words for this day could not be read. Reopen the day to try again.
            </Notice>
          )}
          {unsavedForm && <Notice>Here is what you had typed. It is not saved yet.</Notice>}
          <Field name="mood" as={ScaleField} label="Mood" names={MOOD_NAMES} withFaces />
          <Notice icon="weather-night">{question}</Notice>
          <Field name="text" as={JournalField} />
        </Panel>
        <Deferred>
          <Panel title="Optional" icon="heart-pulse">
            <Field name="stress" as={ScaleField} label="Stress" names={STRESS_NAMES} optional />
            <Field name="sleepHours" as={TextField} label="Sleep (hours)" inputMode="decimal" />
            <Field
              name="exerciseMin"
              as={TextField}
              label="Exercise (minutes)"
              inputMode="numeric"
            />
            <StepsField date={date} isOwnersToday={isOwnersToday} />
          </Panel>
        </Deferred>
      </StackScreen>
      <EntryGuard
        day={day}
        entry={entry}
        isDraftUnreadable={Boolean(draftProblem)}
        isDone={isDone}
      />
      {isAskingToDelete && (
        <Confirmation
          title="Delete this entry?"
          message={`The entry for ${fullDate(date)} will be erased. This cannot be undone.`}
          confirmLabel="Delete entry"
          onCancel={() => setIsAskingToDelete(false)}
          onConfirm={() => {
            setIsAskingToDelete(false);
            finish(deleteEntry(entry), 'Entry deleted');
          }}
        />
      )}
    </FormProvider>
  );
}
