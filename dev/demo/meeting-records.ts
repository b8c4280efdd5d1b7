import type { DemoMemberKey } from './members';

export interface MeetingPlan {
  location: string;
  deepDiveTopic: string;
  presenter: DemoMemberKey;
}

export interface MeetingRecord extends MeetingPlan {
  minutes: string;
  addendum?: string;
}

/** Oldest first. */
export const PAST_MEETINGS: readonly MeetingRecord[] = [
  {
    location: 'The Library, Quillon House',
    deepDiveTopic: 'parting with a co-founder',
    presenter: 'tomas',
    minutes: `All eight present. We agreed to meet on second Thursdays, with phones in the basket.

Tomas presented on parting with his co-founder after eleven years. Lena and Idris have each been through it, and both said that the waiting did more damage than the conversation.

Action: have the first honest conversation @Tomas
Action: introduce Tomas to a mediator @Lena
Action: book the Library for the year @Nora`,
  },
  {
    location: 'Mei’s studio',
    deepDiveTopic: 'one customer is half our revenue',
    presenter: 'mei',
    minutes: `Tomas reported back: the conversation took twenty minutes, and they are both relieved.

Mei’s largest customer is up for renewal and knows its weight. Samir told how he lost such an account and what he would set up earlier. Mei left with a price below which she will walk away.

Action: model a year without the account @Mei
Action: share the renewal playbook @Samir
Action: collect dates for a retreat @Julian`,
  },
  {
    location: 'The Library, Quillon House',
    deepDiveTopic: 'caring for a parent from far away',
    presenter: 'idris',
    minutes: `We cleared the air about late arrivals. From now on the door closes at five past.

Idris spoke about his father’s diagnosis, and the guilt of running a company an ocean away. Four of us have cared for a parent. Nobody regretted the time that they took.

Action: block two weeks for a visit @Idris
Action: send the questions for care homes @Priya
Action: call Idris in the middle of the month @Nora
Action: get a quote for the year-end dinner @Tomas`,
    addendum: 'The rule about the door starts with the next meeting, not this one.',
  },
  {
    location: 'Lena’s office',
    deepDiveTopic: 'an unsolicited offer',
    presenter: 'julian',
    minutes: `Samir joined by video from the airport.

Julian has an offer for the company that he did not ask for. The number is good; his real question was who he would be afterwards. Nora described the empty first year after her own sale.

Action: write down what life after a sale looks like @Julian
Action: introduce Julian to a deal lawyer @Nora`,
  },
  {
    location: 'The Library, Quillon House',
    deepDiveTopic: 'running on empty',
    presenter: 'lena',
    minutes: `Updates ran long, and rightly: five of eight named sleep as their valley.

Lena has not had a full week off in three years. We shared what our own warning signs were, and what finally made each of us stop.

Action: hand the Monday meeting to the COO @Lena
Action: book a medical check-up @Samir
Action: circulate the reading list on rest @Mei`,
  },
  {
    location: 'The Library, Quillon House',
    deepDiveTopic: 'a board that has stopped listening',
    presenter: 'samir',
    minutes: `Julian turned the offer down, and says that he sleeps well.

Samir presented on losing his board’s confidence after two missed quarters. The common thread in our experience: call each director before the meeting, and bring bad news first.

Priya asked for the next deep dive, on succession.

Action: send Priya the board pack outline @Nora
Action: call each director before the next board meeting @Samir
Action: share the COO scorecard @Julian
Action: prepare the succession deep dive @Priya
Action: coach Priya for an hour @Idris
Action: shortlist three retreat venues @Nora`,
  },
];

export const NEXT_MEETING: MeetingPlan = {
  location: 'The Library, Quillon House',
  deepDiveTopic: 'succession',
  presenter: 'priya',
};

export const LATER_MEETING_LOCATIONS = ['Quillon House', 'Lena’s office'];
