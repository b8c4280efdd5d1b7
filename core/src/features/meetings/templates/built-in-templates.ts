import * as core from './core-exercises';
import type { Exercise } from './tables';

const OPENERS: readonly Exercise[] = [
  core.CONFIDENTIALITY_REMINDER,
  core.OPENING_CHECK_IN,
  core.CLEARING_THE_AIR,
  {
    title: 'One photo',
    durationMinutes: 15,
    isRound: true,
    instructions: `Give everyone a minute to find a photo from the past month that means more than it shows.
Each member passes theirs around and tells what was going on outside the frame.
Put the phones away again before the next item.`,
  },
  {
    title: 'If you really knew me',
    durationMinutes: 20,
    isRound: true,
    instructions: `Each member completes the sentence “If you really knew me, you would know that…” again and again for two minutes.
Go first yourself: the others will go only as deep as you do.
Let silences stand. The only reply is “Thank you.”`,
  },
];

const WORKING_SESSIONS: readonly Exercise[] = [
  core.MONTHLY_UPDATES,
  core.DEEP_DIVE,
  core.QUICK_EXPERIENCE_SHARE,
  {
    title: 'Topical round table',
    durationMinutes: 45,
    isRound: true,
    instructions: `Choose a topic that touches everyone, such as succession, money and children, or letting a friend go.
Allow three silent minutes to note one thing that worked, one that failed and one that is unresolved.
Each member speaks for four minutes, from their own experience only.
Spend the rest on the patterns that you heard, and park anything that deserves a deep dive.`,
  },
  {
    title: 'Pre-mortem',
    durationMinutes: 40,
    isRound: false,
    instructions: `The presenter describes a decision that they are about to make (7 min).
Say: “It is two years from now, and this went badly wrong.” Everyone writes down why (5 min).
Collect one cause from each member in turn until none is left, without debate (15 min).
The presenter picks the three that worry them most, and names an early warning sign for each (13 min).`,
  },
  {
    title: 'Questions only',
    durationMinutes: 20,
    isRound: false,
    instructions: `The presenter describes where they are stuck (3 min).
The others offer nothing but short, open questions. The scribe writes them down, and the presenter does not answer (10 min).
The presenter reads the list and picks the question that is least comfortable (2 min).
They think aloud about that one, and choose a next step (5 min).`,
  },
  {
    title: 'Big rocks for the year',
    durationMinutes: 60,
    isRound: true,
    instructions: `In ten quiet minutes, everyone writes one goal each for business, family and personal life.
Each member reads theirs out, with what they will give up to make room.
The forum asks one question: “How will we know that you have done it?”
Record each first step as an action item, and set a date to look at the goals again.`,
  },
];

const TRUST_BUILDERS: readonly Exercise[] = [
  {
    title: 'Lifeline',
    durationMinutes: 120,
    isRound: true,
    instructions: `Hand out large sheets of paper. In 15 minutes, everyone draws their life from birth to today as a line of highs and lows.
Ask them to mark the five moments that shaped them most.
Each member walks the forum along their line. Share the time equally, and go first yourself.
After each story, listeners say in one sentence what moved them.
Members take their own sheets home. Repeat the exercise whenever someone joins.`,
  },
  {
    title: 'Values in conflict',
    durationMinutes: 45,
    isRound: true,
    instructions: `Everyone lists ten things that they value, then strikes them out until three remain (8 min).
Ask them to hold those three against last month’s calendar and spending.
Each member shares their three, and a recent moment when they traded one away.
Close with one change that each will try before the next meeting.`,
  },
  {
    title: 'My money story',
    durationMinutes: 60,
    isRound: true,
    instructions: `Say first that nobody needs to name a figure.
Allow eight minutes for three questions: What did money mean at home when I was a child? What do I fear about it now? What would be enough?
Each member shares their answers without interruption.
End by asking what they want their family to learn from them about money.`,
  },
  {
    title: 'Eightieth birthday',
    durationMinutes: 50,
    isRound: true,
    instructions: `Ask everyone to picture their eightieth birthday, where a relative, a friend and a colleague each give a toast.
They write down what they hope to hear (12 min).
Each member reads out the toast that is furthest from being true today.
They name one thing to start this month that would bring it closer.`,
  },
  {
    title: 'Strength and blind spot',
    durationMinutes: 65,
    isRound: true,
    instructions: `Use this only once the forum knows each other well, and let anyone opt out.
For each other member, everyone notes one strength and one thing that may be holding them back, with an example (10 min).
One member at a time hears all of theirs, and answers only “Thank you.”
Finish by asking each what surprised them, and check that nothing needs clearing.`,
  },
];

const FORUM_BUSINESS: readonly Exercise[] = [
  core.ACTION_REVIEW,
  core.PARKING_LOT_REVIEW,
  core.BREAK,
  core.HOUSEKEEPING,
  {
    title: 'Forum health check',
    durationMinutes: 30,
    isRound: false,
    instructions: `On unsigned slips, everyone rates from 1 to 10 the forum’s trust, depth, attendance, preparation and value to them.
Read out the range of each rating, not only the average.
Discuss the lowest: what should we start, stop and keep doing?
Agree on two changes at most, and give each an owner.`,
  },
];

const CLOSERS: readonly Exercise[] = [
  core.CLOSING_ROUND,
  {
    title: 'Appreciations',
    durationMinutes: 10,
    isRound: true,
    instructions: `Each member turns to the person on their left and names something that they said or did today, and what it meant.
Speak to them, not about them.
The listener says “Thank you” and does not play it down.`,
  },
  {
    title: 'One commitment',
    durationMinutes: 10,
    isRound: true,
    instructions: `Each member states one thing that they will do before the next meeting, small enough to be certain.
They choose a member who will ask about it halfway through the month.
The scribe records each as an action item with its owner.`,
  },
];

export const BUILT_IN_TEMPLATE_CATEGORIES: readonly { title: string; exercises: readonly Exercise[] }[] = [
  { title: 'Openers', exercises: OPENERS },
  { title: 'Updates and deep dives', exercises: WORKING_SESSIONS },
  { title: 'Building trust', exercises: TRUST_BUILDERS },
  { title: 'Running the forum', exercises: FORUM_BUSINESS },
  { title: 'Closers', exercises: CLOSERS },
];
