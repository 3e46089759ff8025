import { useEffect } from 'react';
import { create } from 'zustand';

export const useAreTipsAllowed = create(() => false);

/** Lets unseen tips appear while `isAllowed`. Called by the screen that shows their controls. */
export function useAllowTips(isAllowed: boolean): void {
  useEffect(() => {
    useAreTipsAllowed.setState(isAllowed);
    return () => useAreTipsAllowed.setState(false);
  }, [isAllowed]);
}
