import { App } from '@lorefinch/app/src/App';
import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { apiUrl } from './apiUrl';
import { createLocalBilling, type Verdict } from './localBilling';
import { TestStore, type StoreVisit } from './TestStore';

function DevApp() {
  const [visit, setVisit] = useState<StoreVisit>();
  const [billing] = useState(() =>
    createLocalBilling(async (question) => {
      const verdict = await new Promise<Verdict>((answer) => setVisit({ question, answer }));
      setVisit(undefined);
      return verdict;
    }),
  );

  return (
    <>
      <App apiUrl={apiUrl} billing={billing} />
      {visit && <TestStore {...visit} />}
    </>
  );
}

registerRootComponent(DevApp);
