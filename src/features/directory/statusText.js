import { formatCount, formatMonth } from '../../utils/formatters.js';

const STATUS_PHRASES = { allowed: 'allowed', not_allowed: 'not allowed' };

/** "Reported allowed · Jun 2024". A status is never shown as a bare promise. */
export function describeStatus({ status, lastVerified, isOwnReport }) {
  if (status === 'unknown') return 'No reports yet';
  const subject = isOwnReport ? 'Your report:' : 'Reported';
  return `${subject} ${STATUS_PHRASES[status]} · ${formatMonth(lastVerified)}`;
}

/** "old report", "mixed reports", both, or an empty string. */
export function describeCaveats({ isOld, isMixed }) {
  return [isOld && 'old report', isMixed && 'mixed reports'].filter(Boolean).join(' · ');
}

export function describeStatusWithCaveats(location) {
  return [describeStatus(location), describeCaveats(location)].filter(Boolean).join(' · ');
}

export function describeEvidence({ status, allowedCount, notAllowedCount, lastVerified }) {
  if (status === 'unknown') return 'Nobody has told us whether you can stay here.';
  const counts = `${formatCount(allowedCount, 'report')} said yes, ${notAllowedCount} said no.`;
  return `${counts} The newest is from ${formatMonth(lastVerified)}.`;
}

export function describeCommentSource({ isOwn, source }) {
  if (isOwn) return 'Your report';
  if (!source) return 'Traveller’s report';
  return `Summary of a report on ${new URL(source).hostname.replace(/^www\./, '')}`;
}
