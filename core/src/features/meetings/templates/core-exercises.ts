import type { Exercise } from './tables';

// The exercises of the standard agenda. Each line of `instructions` is one step.

export const CONFIDENTIALITY_REMINDER: Exercise = {
  title: 'Confidentiality reminder',
  durationMinutes: 5,
  isRound: false,
  instructions: `Ask everyone to silence their phones and close the door.
Say aloud: “What is said here stays here. We repeat it to nobody, not even a partner, and that never expires.”
Ask whether anyone has had a slip or a near miss since the last meeting. If so, deal with it before anything else.
Have each member confirm with a spoken yes.`,
};

export const OPENING_CHECK_IN: Exercise = {
  title: 'Opening check-in',
  durationMinutes: 10,
  isRound: true,
  instructions: `Begin with half a minute of silence.
Each member names one feeling that they arrive with, and says from 1 to 10 how present they are.
Anyone below 7 says what would help them settle, such as two minutes for one last call.
Nobody replies or asks questions.`,
};

export const CLEARING_THE_AIR: Exercise = {
  title: 'Clearing the air',
  durationMinutes: 10,
  isRound: true,
  instructions: `Each member looks at every other in turn and says “I am clear with you” or “I have something to clear.”
To clear something, give the facts, the story that you told yourself, how you feel, your own part in it, and what you would like.
The listener repeats it back until the speaker feels heard, without defending or explaining.
If it needs more than five minutes, agree on a time for it before moving on.`,
};

export const ACTION_REVIEW: Exercise = {
  title: 'Action item review',
  durationMinutes: 10,
  isRound: false,
  instructions: `The scribe reads out each action item that is still open.
Its owner answers “done”, gives a new date, or lets it go. No excuses are needed.
When an item is carried a second time, ask: “What is in the way, and do you want help?”
The scribe ticks off or redates each item on the spot.`,
};

export const MONTHLY_UPDATES: Exercise = {
  title: 'Monthly updates',
  durationMinutes: 65,
  isRound: true,
  instructions: `Give everyone two quiet minutes to reread their update, then share the remaining time equally.
Each member tells the peak and the valley of their month in business, family and personal life.
Steer towards why it matters and how it feels, and to what they would say nowhere else.
Listeners do not interrupt or advise.
After each update, ask whether anything in it belongs in the parking lot.`,
};

export const PARKING_LOT_REVIEW: Exercise = {
  title: 'Parking lot review',
  durationMinutes: 10,
  isRound: false,
  instructions: `Read out the open topics, with any that came up in today’s updates.
Each topic’s owner says whether it is still urgent, still important, or can be dropped.
Give anything that cannot wait a slot today.
Choose the next meeting’s presenter, and a coach to help them prepare.`,
};

export const BREAK: Exercise = {
  title: 'Break',
  durationMinutes: 15,
  isRound: false,
  instructions: `Name the exact time at which the meeting resumes.
Remind everyone that forum topics stay in the room, even between two members.
Restart on time, whoever is missing.`,
};

export const DEEP_DIVE: Exercise = {
  title: 'Deep dive',
  durationMinutes: 70,
  isRound: false,
  instructions: `The coach introduces the topic, how confidential it is, and what the presenter wants from the forum (5 min).
The presenter gives the background, their feelings and the options, without interruption (15 min).
Members ask questions to understand. Stop any advice that is dressed as a question (15 min).
In silence, everyone recalls an experience of their own that felt similar (3 min).
Each member shares it in the first person and the past tense: what happened, what they did, what they learned (25 min).
The presenter says what they take away, and when they will report back (7 min).`,
};

export const QUICK_EXPERIENCE_SHARE: Exercise = {
  title: 'Quick experience share',
  durationMinutes: 25,
  isRound: true,
  instructions: `One member takes three minutes to describe a pressing question. No preparation is needed.
Allow three minutes of questions about the facts.
Everyone else has two minutes for one relevant experience, starting with “When I…”. Passing is fine.
The member closes with their next step.`,
};

export const HOUSEKEEPING: Exercise = {
  title: 'Housekeeping',
  durationMinutes: 10,
  isRound: false,
  instructions: `Confirm the date, place and roles of the next two meetings.
The treasurer reports on shared expenses and who is to settle up.
The scribe reads back today’s action items, each with an owner and a date.
Move any other logistics to the chat.`,
};

export const CLOSING_ROUND: Exercise = {
  title: 'Closing round',
  durationMinutes: 10,
  isRound: true,
  instructions: `Each member names the one thing that they take away from today.
They rate the meeting from 1 to 10, and say what would have added a point.
Collect or destroy any paper notes, repeat the promise of confidentiality, and end on time.`,
};

/** Four hours in total. */
export const STANDARD_AGENDA: readonly Exercise[] = [
  CONFIDENTIALITY_REMINDER,
  OPENING_CHECK_IN,
  CLEARING_THE_AIR,
  ACTION_REVIEW,
  MONTHLY_UPDATES,
  PARKING_LOT_REVIEW,
  BREAK,
  DEEP_DIVE,
  QUICK_EXPERIENCE_SHARE,
  HOUSEKEEPING,
  CLOSING_ROUND,
];
