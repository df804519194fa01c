import child from '../../../Content/saju/child/daily.json';
import actions from '../../../Content/saju/daily/actions.json';
import contactTexts from '../../../Content/saju/daily/contacts.json';
import money from '../../../Content/saju/daily/money.json';
import people from '../../../Content/saju/daily/people.json';
import themes from '../../../Content/saju/daily/themes.json';
import undertones from '../../../Content/saju/daily/undertones.json';
import work from '../../../Content/saju/daily/work.json';
import { paragraphs, sentences } from '../../text/phrases';
import { isChildOn } from './ages';
import { bestHours, breathingFor, colourFor } from './dailyGuide';
import { dailyGlance } from './dailyGlance';
import {
  adviceReason,
  areaReason,
  contactEntry,
  godReason,
  moneyReason,
  passingContactReason,
  toneReason,
} from './reasons';

export function dailyReading(chart, profile, date) {
  const { influence: today, day, pick, ...glance } = dailyGlance(chart, profile, date);
  const { pillar } = today;
  const isChild = isChildOn(profile, date);
  const packs = isChild ? child : { work, money, people };
  const area = (name) => pick((step) => packs[name][step.stemGod][step[name].verdict]);

  return {
    ...glance,
    pillar,
    tone: today.tone,
    sections: [
      {
        id: 'theme',
        title: 'The day’s theme',
        text: paragraphs(
          glance.scoreNote,
          pick((step) => themes[step.stemGod][step.tone]),
        ),
        why: sentences(godReason(chart, pillar.stem), toneReason(chart, today, 'day')),
      },
      {
        id: 'undertone',
        title: 'The undertone',
        text: pick((step) => undertones[step.branchGod]),
        why: godReason(chart, pillar.branch),
      },
      {
        id: 'contacts',
        title: 'Where it touches you',
        text: pick((step) => contactEntry(contactTexts, step.contacts[0])),
        why: passingContactReason(chart, pillar, today.contacts[0]),
      },
      {
        id: 'work',
        title: isChild ? 'Learning' : 'Work',
        verdict: today.work.verdict,
        text: area('work'),
        why: areaReason(chart, today, 'work', pillar.stem, 'day'),
      },
      {
        id: 'money',
        title: 'Money',
        verdict: today.money.verdict,
        text: area('money'),
        why: moneyReason(chart, today, pillar.stem, 'day'),
      },
      {
        id: 'people',
        title: 'People',
        verdict: today.people.verdict,
        text: area('people'),
        why: areaReason(chart, today, 'people', pillar.stem, 'day'),
      },
      {
        id: 'action',
        title: 'One thing to do',
        text: pick((step) => actions[step.stemGod]),
        why: adviceReason(today, 'day'),
      },
    ],
    bestHours: bestHours(chart, pillar),
    colour: colourFor(chart, pillar, day),
    breathing: breathingFor(today),
  };
}
