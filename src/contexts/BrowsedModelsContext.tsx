import { createContext, useMemo, useState, type ReactNode } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Model } from '../types/vehicle';

/** Models looked up since launch, newest first. They are held in memory only. */
interface BrowsedModelsState {
  browsedModels: Model[];
  addBrowsedModel(model: Model): void;
}

const BrowsedModelsContext = createContext<BrowsedModelsState | null>(null);

export function BrowsedModelsProvider({ children }: { children: ReactNode }): ReactNode {
  const [browsedModels, setBrowsedModels] = useState<Model[]>([]);
  const state = useMemo<BrowsedModelsState>(
    () => ({
      browsedModels,
      addBrowsedModel: (model) => setBrowsedModels((models) => [...new Set([model, ...models])]),
    }),
    [browsedModels],
  );
  return <BrowsedModelsContext value={state}>{children}</BrowsedModelsContext>;
}

export function useBrowsedModels(): BrowsedModelsState {
  return useRequiredContext(BrowsedModelsContext, 'BrowsedModelsProvider');
}
