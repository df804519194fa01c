import { mixed } from 'yup';

/** What `read` returns, or undefined where it refuses its input with a RangeError. */
export function ifReadable(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

/** A yup field that is valid unless `read(values, context)` throws a RangeError, its message. */
export const readableBy = (read) =>
  mixed()
    .nullable()
    .test((value, { parent, options, createError }) => {
      try {
        read(parent, options.context);
        return true;
      } catch (error) {
        if (!(error instanceof RangeError)) throw error;
        // As a function, so that yup does not take "${…}" in quoted input for a template.
        return createError({ message: () => error.message });
      }
    });

export function refuseIf(isFault, message) {
  if (isFault) throw new RangeError(message);
}
