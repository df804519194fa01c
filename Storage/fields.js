// Field rules that several record types share.
import { string } from 'yup';
import { dateParts } from '../Engine/calendar/dates';

export const idField = () => string().required();
export const timestampField = () => string().required().datetime();

export const dateField = () =>
  string()
    .required()
    .test((date) => {
      try {
        return Boolean(dateParts(date));
      } catch {
        return false;
      }
    });
