import { useEffect, useState } from 'react';

import { useServices } from '../core/services';

/** The hash to compare with a `sourceHash`, or null while it is being worked out. */
export function useTextHash(text: string): string | null {
  const { system } = useServices();
  const [hashed, setHashed] = useState<{ text: string; hash: string } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void system.sha256(text).then((hash) => isCurrent && setHashed({ text, hash }));
    return () => {
      isCurrent = false;
    };
  }, [system, text]);

  return hashed?.text === text ? hashed.hash : null;
}
