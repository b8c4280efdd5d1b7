import type { DeepDive, SheetSection } from './tables';

export const SECTION_TITLES: Record<SheetSection, string> = {
  background: 'Background',
  feelings: 'Feelings',
  options: 'Options',
  request: 'What I want from the forum',
};

export const SECTION_PROMPTS: Record<SheetSection, string> = {
  background: 'What happened, who is involved, and why does it matter now?',
  feelings: 'How does it feel? What is hardest to say out loud?',
  options: 'Which ways forward do you see? What if nothing changes?',
  request: 'Which question should the forum bring its experience to?',
};

export const CONFIDENTIALITY_TEXTS: Record<DeepDive['confidentiality'], { label: string; description: string }> = {
  forum: {
    label: 'Within the forum',
    description: 'Never repeated outside. Any of us may ask about it at a later meeting.',
  },
  presenter: {
    label: 'Presenter raises it',
    description: 'Only the presenter brings it up again. Nobody asks, not even in private.',
  },
  meeting: {
    label: 'This meeting only',
    description: 'No notes and no minutes. Afterwards, it is as if it had never been said.',
  },
};
