export const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

const MAX_RECENT_AGE_MONTHS = 24;
const MIXED_WINDOW_MONTHS = 12;

function countMonthsBetween(earlierMonth, laterMonth) {
  const getOrdinal = (month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
  return getOrdinal(laterMonth) - getOrdinal(earlierMonth);
}

/** Within one month: the traveller's own comments, then refusals, then the rest. */
function getPrecedence(comment) {
  if (comment.isOwn) return 2;
  return comment.status === 'not_allowed' ? 1 : 0;
}

/** The sort is stable, so own comments of one month must be passed newest first. */
export function sortCommentsNewestFirst(comments) {
  return [...comments].sort(
    (a, b) => countMonthsBetween(a.month, b.month) || getPrecedence(b) - getPrecedence(a),
  );
}

/**
 * Derives a location's status and its evidence from its comments, each
 * `{ status, month, isOwn? }`. A comment whose `status` is null is not a report.
 */
export function deriveStatus(comments) {
  const reports = sortCommentsNewestFirst(comments.filter((comment) => comment.status));
  const [newest] = reports;
  const allowedCount = reports.filter((report) => report.status === 'allowed').length;
  return {
    status: newest?.status ?? 'unknown',
    lastVerified: newest?.month ?? '',
    isOwnReport: Boolean(newest?.isOwn),
    isMixed: reports.some(
      (report) =>
        report.status !== newest.status &&
        countMonthsBetween(report.month, newest.month) <= MIXED_WINDOW_MONTHS,
    ),
    allowedCount,
    notAllowedCount: reports.length - allowedCount,
  };
}

/** Both months are `YYYY-MM`. An empty `lastVerified` is no report, so it is not old. */
export function isOldReport(lastVerified, currentMonth) {
  return (
    lastVerified !== '' && countMonthsBetween(lastVerified, currentMonth) > MAX_RECENT_AGE_MONTHS
  );
}
