import { formatAge } from '@downroute/aviation';

import { RANK_LABELS } from '../account/ranks';
import type { Schemas } from '../api/api';
import type { NoiseProcedure, Pilot, Post } from './types';

/** `tone` is a key of the theme's colors. */
export interface PostLabel {
  label: string;
  tone: 'accent' | 'gold' | 'success' | 'danger' | 'night' | 'violet' | 'textSoft';
}

export const TOPIC_CATEGORIES: Record<Schemas['TopicCategory'], PostLabel> = {
  ops: { label: 'Ops', tone: 'accent' },
  aircraft: { label: 'Aircraft', tone: 'night' },
  careers: { label: 'Careers', tone: 'gold' },
  layovers: { label: 'Layovers', tone: 'success' },
  training: { label: 'Training', tone: 'violet' },
  general: { label: 'General', tone: 'textSoft' },
};

export const NOTE_CATEGORIES: Record<Schemas['NoteCategory'], PostLabel> = {
  taxi: { label: 'Taxi', tone: 'gold' },
  parking: { label: 'Parking', tone: 'night' },
  fuel: { label: 'Fuel', tone: 'success' },
  procedures: { label: 'Procedures', tone: 'violet' },
};

export const SPOT_KINDS: Record<Schemas['SpotKind'], PostLabel> = {
  eat: { label: 'Eat', tone: 'gold' },
  walk: { label: 'Walk', tone: 'success' },
  rest: { label: 'Rest', tone: 'violet' },
};

export const REPORT_REASONS: Record<Schemas['ReportReason'], { label: string }> = {
  inaccurate: { label: 'Wrong or unsafe' },
  abusive: { label: 'Abusive' },
  spam: { label: 'Spam' },
  private: { label: 'Private information' },
  other: { label: 'Something else' },
};

export const POST_NOUNS: Record<Post['type'], string> = {
  topic: 'topic',
  reply: 'reply',
  note: 'note',
  noise: 'noise procedure',
  spot: 'crew spot',
};

const PILOT_TONES = ['accent', 'gold', 'success', 'night', 'violet'] as const;

export function listLabelOptions<Value extends string>(
  labels: Record<Value, { label: string }>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value].label }));
}

/** Like `listLabelOptions`, after an option whose null value selects everything. */
function listFilterOptions<Value extends string>(
  labels: Record<Value, { label: string }>,
): { value: Value | null; label: string }[] {
  return [{ value: null, label: 'All' }, ...listLabelOptions(labels)];
}

export const TOPIC_FILTER_OPTIONS = listFilterOptions(TOPIC_CATEGORIES);
export const NOTE_FILTER_OPTIONS = listFilterOptions(NOTE_CATEGORIES);
export const SPOT_FILTER_OPTIONS = listFilterOptions(SPOT_KINDS);

export function getPilotName(pilot: Pilot | null): string {
  return pilot?.displayName ?? 'Deleted user';
}

/** Returns what an avatar shows in place of a photo. */
export function getMonogram(pilot: Pilot | null): PostLabel {
  if (!pilot) return { label: '?', tone: 'textSoft' };
  const initials = pilot.displayName.split(/\s+/).map((word) => [...word][0] ?? '');
  const codeSum = [...pilot.displayName].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return {
    label: [initials.shift(), initials.pop()].join('').toUpperCase(),
    tone: PILOT_TONES[codeSum % PILOT_TONES.length] ?? 'accent',
  };
}

function getRankLabel(pilot: Pilot | null): string | null {
  return pilot?.rank && pilot.rank !== 'other' ? RANK_LABELS[pilot.rank] : null;
}

/** "Captain · Albion Air · EGLL" */
export function describePilot(pilot: Pilot): string {
  return [getRankLabel(pilot), pilot.airline, pilot.homeBase].filter(Boolean).join(' · ');
}

/** "Captain · 3 h ago · edited" */
export function describeByline(
  { author, createdAt, editedAt }: Schemas['PostSummary'] | Post,
  now: Date,
): string {
  return [getRankLabel(author), formatAge(new Date(createdAt), now), editedAt && 'edited']
    .filter(Boolean)
    .join(' · ');
}

export function describeWriteStatus({ write }: Post): PostLabel | null {
  if (!write) return null;
  return write.error ? { label: 'Not accepted', tone: 'danger' } : { label: 'Pending', tone: 'gold' };
}

export function describeReplyCount(replyCount: number): string {
  return replyCount === 1 ? '1 reply' : `${replyCount} replies`;
}

export function describeConfirmations({ confirmCount, lastConfirmedAt }: NoiseProcedure, now: Date): string {
  if (lastConfirmedAt === null) return 'Not confirmed yet';
  const pilots = confirmCount === 1 ? '1 pilot' : `${confirmCount} pilots`;
  return `Confirmed by ${pilots}, last ${formatAge(new Date(lastConfirmedAt), now)}`;
}

/** "Reply in Holding at Lambourne", "Crew spot at EGLL: The Barley Sheaf" */
export function describePostContext({ type, title, icao, parent }: Schemas['PostSummary']): string {
  if (parent) return `Reply in “${parent.title}”`;
  const noun = POST_NOUNS[type].replace(/^./, (letter) => letter.toUpperCase());
  return `${noun}${icao ? ` at ${icao}` : ''}${title ? `: ${title}` : ''}`;
}

export function describeNotification({ kind, post }: Schemas['Notification']): string {
  const action = kind === 'mention' ? 'Mentioned you in' : 'Replied to';
  return `${action} “${post.parent?.title ?? post.title}”`;
}

/** ["Spam ×2", "Abusive ×1"] */
export function summarizeReasons(reasons: Schemas['ReportReason'][]): string[] {
  return [...new Set(reasons)].map(
    (reason) => `${REPORT_REASONS[reason].label} ×${reasons.filter((other) => other === reason).length}`,
  );
}

export function listProfileStats(profile: Schemas['PilotProfile']): { label: string; value: string }[] {
  return [
    { label: 'Topics', value: String(profile.topicCount) },
    { label: 'Followers', value: String(profile.followerCount) },
    { label: 'Following', value: String(profile.followingCount) },
  ];
}

export const EMPTY_STATES = {
  notes: { title: 'No notes yet', message: 'Flown here lately? Tell the next crew what to expect.' },
  noise: {
    title: 'No noise procedures yet',
    message: 'Restrictions may still apply. Check the charts, and add what you know.',
  },
  spots: {
    title: 'No crew spots yet',
    message: 'Know a good place to eat, walk or rest? Put it on the map.',
  },
  replies: { title: 'No replies yet', message: 'Be the first. Type @ to bring in another pilot.' },
  notifications: {
    title: 'Nothing new',
    message: 'Replies to your posts, and posts that mention you, appear here.',
  },
  reports: { title: 'No open reports', message: 'Posts that pilots report appear here.' },
  blocks: {
    title: 'Nobody is blocked',
    message: 'You can block a pilot from their profile or any of their posts.',
  },
  post: { title: 'No longer available', message: 'It was deleted or hidden.' },
} as const;
