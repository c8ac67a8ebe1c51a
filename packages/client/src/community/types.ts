import type { Schemas } from '../api/api';
import type { QueuedWrite } from '../writes/types';

/** `write` is the unconfirmed write that creates or edits the post. */
type WithWrite<Stored, Type> = Stored & { type: Type; write?: QueuedWrite };

export type Pilot = Schemas['Pilot'];
export type Topic = WithWrite<Schemas['Topic'], 'topic'>;
export type Reply = WithWrite<Schemas['Reply'], 'reply'>;
export type CrewNote = WithWrite<Schemas['Note'], 'note'>;
export type NoiseProcedure = WithWrite<Schemas['NoiseProcedure'], 'noise'>;
export type CrewSpot = WithWrite<Schemas['Spot'], 'spot'>;
export type Post = Topic | Reply | CrewNote | NoiseProcedure | CrewSpot;
export type VoteValue = Topic['myVote'];

/** The first element of every query key of the community. */
export const COMMUNITY_KEY = 'community';
