import { useEffect, useState } from 'react';
import { report } from '../Device/report';
import { toastProblem } from '../Device/toast';
import { onChange } from '../Storage/records';

/**
 * What `load` resolves to, loaded again whenever a key under `prefix` changes. It is undefined
 * until then, and never one profile's or month's records under another's name. Memoise `load`.
 */
export function useStored(prefix, load) {
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let latest = null;
    function refresh() {
      const request = load();
      latest = request;
      request.then(
        (value) => latest === request && setLoaded({ load, value }),
        (error) => {
          report(error);
          toastProblem('Could not read your records', 'Nothing was changed. Please try again.');
        },
      );
    }
    refresh();
    const stopListening = onChange((key) => key.startsWith(prefix) && refresh());
    return () => {
      latest = null;
      stopListening();
    };
  }, [prefix, load]);

  return loaded?.load === load ? loaded.value : undefined;
}
