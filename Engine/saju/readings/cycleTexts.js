import texts from '../../../Content/saju/destiny/cycles.json';
import { monthAndYear } from '../../calendar/dateWords';
import { sentences } from '../../text/phrases';
import { influenceOf } from '../influence';
import { cycleOn } from '../luck';
import { godReason, toneReason } from './reasons';

const ageBand = (startAge) => (startAge < 15 ? 'young' : startAge < 60 ? 'adult' : 'later');

function told(chart, cycle) {
  const { pillar, startAge, startDate } = cycle;
  const influence = influenceOf(chart, pillar);
  const about = chart.luck.isApproximate ? 'about ' : '';
  return {
    ...cycle,
    tone: influence.tone,
    span: `From ${about}age ${startAge}, ${about ? 'around' : 'in'} ${monthAndYear(startDate)}`,
    text: sentences(
      texts.god[influence.stemGod][ageBand(startAge)],
      texts.ground[influence.branchGod][influence.tone],
    ),
    why: sentences(
      godReason(chart, pillar.stem),
      godReason(chart, pillar.branch),
      toneReason(chart, influence, 'decade'),
    ),
  };
}

/** The ten cycles, each with its text, and the section for the one that runs on `date`. */
export function cycleTexts(chart, date) {
  const running = cycleOn(chart, date);
  const { cycles: firstTen, isApproximate } = chart.luck;
  const all = running?.index >= firstTen.length ? [...firstTen, running] : firstTen;
  const cycles = all.map((cycle) => ({
    ...told(chart, cycle),
    isCurrent: cycle.index === running?.index,
  }));
  const current = cycles.find((cycle) => cycle.isCurrent);
  const { pillar, startAge } = current ?? cycles[0];
  const age = `${isApproximate ? 'about ' : ''}age ${startAge}`;
  const section = current
    ? {
        text: `Your present cycle began at ${age}. ${current.text}`,
        why: `The cycle is ${pillar.hanja}. ${current.why}`,
      }
    : {
        text: texts.before,
        why: `Your month pillar ${chart.pillars.month.hanja} holds until ${pillar.hanja} begins at ${age}.`,
      };
  return { cycles, section: { id: 'cycles', title: 'Ten-year cycles', ...section } };
}
