import { randomUUID } from 'expo-crypto';
import { localDate, timestamp } from '../Device/clock';
import { monthOf } from '../Engine/calendar/dates';
import { dealSpread } from '../Engine/tarot/spreads';
import { changeReading, storeReading, tarot } from '../Storage/tarotStore';
import { attempt } from './attempt';
import { useStored } from './useStored';

const FAILURE = 'Could not save the reading';

async function currentDraw(profileId, spread, today) {
  if (spread !== 'daily')
    return tarot.findLatest(profileId, (reading) => reading.spread === spread);
  const { records } = await tarot.loadMonth(profileId, monthOf(today));
  return records.find((reading) => reading.spread === spread && reading.date === today) ?? null;
}

/** Today's daily card, or the last draw of another spread; null if there is none. */
export const useCurrentDraw = (profileId, spread, today) =>
  useStored(tarot, currentDraw, profileId, spread, today);

export const useDrawMonths = (profileId) => useStored(tarot, tarot.storedMonths, profileId);
export const useDrawsOfMonth = (profileId, month) =>
  useStored(tarot, tarot.loadMonth, profileId, month);

export const drawSpread = (profileId, spread, topic) =>
  attempt(FAILURE, () =>
    storeReading({
      id: randomUUID(),
      profileId,
      date: localDate(),
      spread,
      topic,
      cards: dealSpread(spread, Math.random),
      createdAt: timestamp(),
    }),
  );

export const revealCard = (reading, index) =>
  attempt(FAILURE, () =>
    changeReading(reading, (stored) => ({
      ...stored,
      cards: stored.cards.map((card, at) => (at === index ? { ...card, revealed: true } : card)),
    })),
  );

export const changeTopic = (reading, topic) =>
  attempt(FAILURE, () => changeReading(reading, (stored) => ({ ...stored, topic })));
