import type { Section } from '@forum/core/features/updates/content';
import type { ColorName } from '@/ui/tokens';

export const SECTION_COLORS: Record<Section, ColorName> = {
  business: 'business',
  family: 'family',
  personal: 'health',
};
