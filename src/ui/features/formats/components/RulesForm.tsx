import { memo } from 'react';
import type { ReactNode } from 'react';
import { DeferredContent } from '@ui/shared/components/DeferredContent';
import { SinBinCard } from './SinBinCard';
import { SubstitutionsCard } from './SubstitutionsCard';
import { TieBreakCard } from './TieBreakCard';
import { TimeCard } from './TimeCard';

interface RulesFormProps {
  /** True shows the tie-break as four choices, and false as two switches. */
  isCustom: boolean;
  /** False hides the periods, the breaks and the substitution rules. */
  showsAllRules?: boolean;
  minSubLimit?: number;
}

/** Edits the `rules` field of the enclosing form. */
export const RulesForm = memo(
  ({
    isCustom,
    showsAllRules = isCustom,
    minSubLimit = 0,
  }: RulesFormProps): ReactNode => (
    <>
      <TimeCard showsAllRules={showsAllRules} />
      <DeferredContent>
        {showsAllRules && <SubstitutionsCard minSubLimit={minSubLimit} />}
        <TieBreakCard isCustom={isCustom} />
        <SinBinCard />
      </DeferredContent>
    </>
  ),
);
