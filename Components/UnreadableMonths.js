import { monthAndYear } from '../Engine/calendar/dateWords';
import { colors } from '../styles/tokens';
import Notice from './Notice';

const CAUSES = {
  newer: 'was saved by a newer version of the app. Update the app to open it.',
  unreadable: 'cannot be read. It has been left untouched, and other months are not affected.',
};

/** Names each of `months` that has a `problem`. */
export default function UnreadableMonths({ months }) {
  return months
    .filter(({ problem }) => problem)
    .map(({ month, problem }) => (
      <Notice key={month} icon="alert-circle-outline" color={colors.error}>
        {monthAndYear(month)} {CAUSES[problem]}
      </Notice>
    ));
}
