import type { Article } from './tables';

/** Offered until the Moderator publishes a first version. */
export const STARTING_ARTICLES: Article[] = [
  {
    title: 'Why we meet',
    body: `We meet to say what we can say nowhere else, about our work, our families and ourselves, and to learn from one another’s lives. In this room we are equals, whatever we lead outside it.`,
  },
  {
    title: 'Confidentiality',
    body: `What I hear or read in this forum, I repeat to nobody: not to my partner, not without the names, and not after I have left.

I do not discuss a member’s story when that member is absent. When a presenter asks for more discretion, I give it.

If I slip, or think I may have, I tell that member and the Moderator within a day. The forum then decides whether I stay.

If the law or my profession could oblige me to pass something on, I say so before it is shared.`,
  },
  {
    title: 'Attendance',
    body: `We set our dates a year ahead, and I plan around them. I arrive on time with my update written, put my phone away, and stay to the end.

If I cannot come, I tell the forum as soon as I know. If I miss three meetings in twelve months, we talk about whether this is still the right time for me.`,
  },
  {
    title: 'Experience instead of advice',
    body: `I speak about what I have lived: what happened, what I did and how it felt. I do not say “you should”, and I do not hide advice inside a question.

I listen without interrupting or judging. The decision always belongs to the member who brought the topic.`,
  },
  {
    title: 'Trust between us',
    body: `If something stands between me and another member, I raise it with them, and no later than the next meeting.

I do not sell to members, ask them for money or hire their people. Any business between two of us is put to the whole forum first.

We share the forum’s costs equally and settle up promptly.`,
  },
  {
    title: 'Joining',
    body: `A new member joins only if every one of us agrees, and nobody has to explain a no. We do not invite a member’s competitor, relative, employee or major client.

A newcomer can read what the forum has shared before, so each of us has time to withdraw anything first. They sign this constitution by their first meeting.`,
  },
  {
    title: 'Leaving',
    body: `I may leave at any time. I come to one last meeting to say why and to say goodbye, and I settle what I owe.

The forum may ask a member to leave once that member has been heard and all the others agree. The promise of confidentiality never ends.`,
  },
  {
    title: 'Changing these promises',
    body: `We reread this constitution together once a year. When we all agree on a change, the Moderator publishes a new version and each of us signs it.`,
  },
];
