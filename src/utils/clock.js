import { format } from 'date-fns/format';

/** ISO 8601 with the phone's UTC offset, so that its date is the traveller's own. */
export function getLocalTimestamp() {
  return format(new Date(), "yyyy-MM-dd'T'HH:mm:ss.SSSXXX");
}

export function getCurrentMonth() {
  return format(new Date(), 'yyyy-MM');
}

export function compareNewestFirst(a, b) {
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
}
