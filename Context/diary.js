import { randomUUID } from 'expo-crypto';
import { timestamp } from '../Device/clock';
import { report } from '../Device/report';
import { monthOf, nearestCoveredDate } from '../Engine/calendar/dates';
import { fortuneScore } from '../Engine/score/fortuneScore';
import { diary, removeEntry, storeEntry } from '../Storage/diaryStore';
import { drafts, loadDraft, removeDraft, storeDraft } from '../Storage/draftStore';
import { outcomeOf } from '../Storage/records';
import { attempt } from './attempt';
import { useStored } from './useStored';

const loadMonths = (profileId, months) =>
  Promise.all(months.map((month) => diary.loadMonth(profileId, month)));

/** Each of the months as { month, records, problem }. */
export const useDiaryMonths = (profileId, months) =>
  useStored(diary, loadMonths, profileId, months);

export const useDraftDates = (profileId) => useStored(drafts, drafts.storedDates, profileId);

/** A day's saved entry, and the unsaved form if the app was closed in the middle of an edit. */
export async function openDay(day) {
  const { records, problem } = await diary.loadMonth(day.profileId, monthOf(day.date));
  const entry = records.find(({ date }) => date === day.date) ?? null;
  const { value: draft, problem: draftProblem } = await outcomeOf(loadDraft(day));
  // A draft older than the last save has been overtaken by it.
  const isCurrent = draft?.basedOn === (entry?.updatedAt ?? null);
  return { entry, problem, draftProblem, unsavedForm: isCurrent ? draft.form : null };
}

// A draft is a safety net: its failure is no news to the writer, who is told when Save fails.
export const keepDraft = (day, entry, form) =>
  storeDraft(day, { basedOn: entry?.updatedAt ?? null, form }).catch(report);
export const dropDraft = (day) => removeDraft(day).catch(report);

export const saveEntry = (profile, date, values) =>
  attempt('Could not save the entry', () =>
    storeEntry({
      ...values,
      id: randomUUID(),
      profileId: profile.id,
      date,
      fortuneScore: fortuneScore(profile, nearestCoveredDate(date)).total,
      updatedAt: timestamp(),
    }),
  );

export const deleteEntry = (entry) =>
  attempt('Could not delete the entry', () => removeEntry(entry));
