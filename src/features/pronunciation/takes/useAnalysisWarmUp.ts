import { useQuery } from '@tanstack/react-query';

import { warmUpAnalysis } from '../analysis/warmUpAnalysis';

/** Runs once a launch, as soon as `isEnabled`. */
export function useAnalysisWarmUp(isEnabled: boolean): void {
  useQuery({
    queryKey: ['analysisWarmUp'],
    queryFn: () => warmUpAnalysis(),
    enabled: isEnabled,
    gcTime: Infinity,
    notifyOnChangeProps: [],
  });
}
