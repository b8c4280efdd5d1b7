export const FEELING_WORDS_BY_FAMILY = {
  Glad: ['Grateful', 'Proud', 'Hopeful', 'Excited', 'Joyful', 'Relieved', 'Loved', 'Inspired'],
  Steady: ['Calm', 'Content', 'Confident', 'Focused', 'Determined', 'Curious', 'Connected'],
  Afraid: ['Anxious', 'Worried', 'Uncertain', 'Overwhelmed', 'Exposed', 'Torn', 'Helpless'],
  Sad: ['Disappointed', 'Lonely', 'Hurt', 'Grieving', 'Drained', 'Stuck', 'Numb'],
  Angry: ['Frustrated', 'Impatient', 'Resentful', 'Betrayed', 'Envious', 'Furious'],
  Ashamed: ['Guilty', 'Embarrassed', 'Regretful', 'Inadequate'],
};
