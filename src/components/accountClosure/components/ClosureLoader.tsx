import type { ReactNode } from 'react';

import { useGetClosureQuery } from '../../../api/endpoints/accountClosure';
import type { Schema } from '../../../api/types';
import { ErrorState, HeroSkeleton, Screen, SkeletonRows } from '../../common';

interface ClosureLoaderProps {
  title: string;
  children: (closure: Schema<'Closure'>) => ReactNode;
}

/** Draws the loading and error states, then hands the closure to the screen. */
export function ClosureLoader({ title, children }: ClosureLoaderProps) {
  const {
    data: closure,
    error,
    refetch,
  } = useGetClosureQuery(undefined, { refetchOnMountOrArgChange: true });
  if (closure) {
    return children(closure);
  }
  return (
    <Screen title={title}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <>
          <HeroSkeleton />
          <SkeletonRows count={3} />
        </>
      )}
    </Screen>
  );
}
