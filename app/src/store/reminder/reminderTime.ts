/** A saved `HH:mm` as a date for pickers and formats, on a day when no clock changed. */
export const dateOfTime = (time: string) => new Date(`2024-01-15T${time}:00`);

export const timeOfDate = (date: Date) => date.toTimeString().slice(0, 'HH:mm'.length);
