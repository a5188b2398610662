import {useEffect, useState} from 'react';
import {useServices} from '~context/ServicesContext';
import {loadStore} from '~redux/store';
import {startPlanScheduler} from '~redux/store/planScheduler';

/** Loads the store at launch, and hides the launch screen once that settles. */
const useStoreLoader = () => {
  const {storage, splash} = useServices();
  const [store, setStore] = useState(null);
  const [failureCount, setFailureCount] = useState(0);
  const [retryCount, setRetryCount] = useState(0);
  const isSettled = store !== null || failureCount > 0;

  useEffect(() => {
    loadStore(storage).then(setStore, () => setFailureCount(retryCount + 1));
  }, [storage, retryCount]);

  useEffect(() => (store ? startPlanScheduler(store) : undefined), [store]);

  useEffect(() => {
    if (isSettled) {
      splash.hide();
    }
  }, [isSettled, splash]);

  // While a read is in progress the counts are equal, so this starts no other.
  const retryLoad = () => setRetryCount(failureCount);

  return {store, failureCount, retryLoad};
};

export default useStoreLoader;
