import type { DraftValues } from '@forum/core/features/updates/draft-fields';
import type { DemoMemberKey } from '../members';

export interface DemoUpdate {
  author: DemoMemberKey;
  /** 0 is this month. */
  ageMonths: number;
  values: Partial<DraftValues>;
}

export const MEMBER_UPDATES: readonly DemoUpdate[] = [
  {
    author: 'priya',
    ageMonths: 0,
    values: {
      'business.rating': 6,
      'business.feelings': ['Torn', 'Hopeful'],
      'business.peak': 'I was away for ten days and nobody called. The company ran better than it does with me in it.',
      'business.valley': 'Both of my deputies believe that they will succeed me, and I have let each of them think so.',
      'business.significance':
        'Whichever I choose, I will probably lose the other, and I have known both for fifteen years.',
      'business.rock1': 'Tell both deputies how the decision will be made',
      'business.rock2': 'Agree a timetable with the chair',
      'family.rating': 8,
      'family.feelings': ['Loved'],
      'family.peak': 'My mother’s eightieth, with all the cousins in one room.',
      'family.valley': 'My husband has planned our next ten years, and I have not told him that I am afraid of them.',
      'personal.rating': 7,
      'personal.peak': 'Back at the piano after twenty years.',
      'personal.rock1': 'Keep Friday afternoons free',
      topic: 'How do I choose a successor without losing the one whom I do not choose?',
    },
  },
  {
    author: 'idris',
    ageMonths: 0,
    values: {
      'business.rating': 8,
      'business.peak': 'The new plant shipped its first order a week early.',
      'family.rating': 4,
      'family.feelings': ['Grieving', 'Grateful'],
      'family.peak': 'My father knew me on every day of the visit.',
      'family.valley': 'Leaving him at the care home, and then taking a sales call in the car park.',
      'family.rock1': 'Book the next visit now',
      'personal.rating': 5,
      'personal.valley': 'I stopped running, and I can feel it in my temper.',
    },
  },
  {
    author: 'mei',
    ageMonths: 0,
    values: {
      'business.rating': 9,
      'business.feelings': ['Relieved', 'Proud'],
      'business.peak': 'Our largest customer is under forty percent of revenue for the first time.',
      'business.rock1': 'Sign two more mid-sized accounts',
      'family.rating': 7,
      'family.valley': 'My brother asked for a job, and I said that I would think about it.',
      'personal.rating': 8,
      'personal.peak': 'Seven hours of sleep on most nights.',
      topic: 'Has anyone hired a sibling, or refused to?',
    },
  },
  {
    author: 'julian',
    ageMonths: 1,
    values: {
      'business.rating': 7,
      'business.feelings': ['Calm'],
      'business.peak': 'I turned the offer down, and knew at once that it was right.',
      'business.valley': 'Two early employees were counting on the sale.',
      'family.rating': 7,
      'family.peak': 'Taught my youngest to ride a bike.',
      'personal.rating': 8,
      'personal.rock1': 'Plan the walking trip',
    },
  },
  {
    author: 'samir',
    ageMonths: 1,
    values: {
      'business.rating': 3,
      'business.feelings': ['Anxious', 'Lonely'],
      'business.valley': 'A second missed quarter. The board met without me for the first time.',
      'business.rock1': 'Call each director before the next meeting',
      'family.rating': 7,
      'family.peak': 'I told my wife how bad it is. She already knew.',
      'personal.rating': 5,
      'personal.peak': 'The check-up came back clear.',
    },
  },
  {
    author: 'lena',
    ageMonths: 1,
    values: {
      'business.rating': 7,
      'business.peak': 'My COO has run the Monday meeting for four weeks.',
      'family.rating': 6,
      'family.valley': 'Our twelve-year-old looked up what the company is worth, and I changed the subject.',
      'personal.rating': 6,
      'personal.rock1': 'Take a full week off',
    },
  },
];
