import { useEffect, useState } from 'react';
import { createDevApi } from '../devApi';
import { apiUrl } from '../preview/apiUrl';

const POLL_INTERVAL_MS = 2000;

export const devApi = createDevApi(apiUrl);

/** Polls a /dev route. The value is undefined while `path` is null or unanswered. */
export function usePolledValue<Value>(path: string | null): Value | undefined {
  const [reply, setReply] = useState<{ path: string; value: Value }>();

  useEffect(() => {
    if (path === null) {
      return undefined;
    }
    const poll = () =>
      devApi.get<Value>(path).then(
        (value) => setReply({ path, value }),
        () => setReply(undefined)
      );
    poll();
    const timer = setInterval(poll, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);

  return reply?.path === path ? reply.value : undefined;
}
