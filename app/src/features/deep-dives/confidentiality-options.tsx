import { CONFIDENTIALITY_TEXTS } from '@forum/core/features/deep-dives/labels';
import { CONFIDENTIALITY_LEVELS, type DeepDive } from '@forum/core/features/deep-dives/tables';
import type { ReactElement } from 'react';
import { OptionList } from '@/ui/option-list';

const OPTIONS = CONFIDENTIALITY_LEVELS.map((level) => ({ value: level, ...CONFIDENTIALITY_TEXTS[level] }));

interface ConfidentialityOptionsProps {
  value: DeepDive['confidentiality'];
  onChange: (level: DeepDive['confidentiality']) => unknown;
}

export function ConfidentialityOptions(props: ConfidentialityOptionsProps): ReactElement {
  return <OptionList label="Confidentiality" options={OPTIONS} {...props} />;
}
