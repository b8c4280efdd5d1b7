export const DEMO_FORUM_NAME = 'Larkfield Forum';
export const DEMO_TIME_ZONE = 'America/New_York';
export const DEMO_PASSWORD = 'lantern-orchard-quill-47';
export const DEMO_HISTORY_DAYS = 200;

/** Fictional people. The first creates the forum. */
export const DEMO_MEMBER_NAMES = {
  nora: 'Nora Ashdown',
  idris: 'Idris Okonta',
  mei: 'Mei Halloran',
  tomas: 'Tomas Verhage',
  priya: 'Priya Castell',
  julian: 'Julian Roake',
  lena: 'Lena Marchetti',
  samir: 'Samir Whitlock',
};

export type DemoMemberKey = keyof typeof DEMO_MEMBER_NAMES;

export const DEMO_ACCOUNTS = Object.entries(DEMO_MEMBER_NAMES).map(([key, displayName]) => ({
  displayName,
  email: `${key}@example.com`,
  password: DEMO_PASSWORD,
}));
