import { fullDate } from '../../Engine/calendar/dateWords';
import { capitalised } from '../../Engine/text/phrases';

export const drawTitle = ({ spread, topic }) => `${capitalised(spread)} · ${capitalised(topic)}`;
export const drawDate = ({ date }) => `Drawn on ${fullDate(date)}`;
