import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {DEMO_EMAIL} from '../demo/demoAccount';
import {DEV_API_URL, fetchSentCodes} from '../fetchSentCodes';

export const SignInSection = (): ReactNode => {
  const {data: sentCodes} = useQuery({
    queryKey: ['sentCodes'],
    queryFn: () => fetchSentCodes(DEV_API_URL),
  });
  const latestCode = sentCodes?.[0];
  return (
    <section>
      <h2>Sign-in</h2>
      <p>
        Use <strong>{DEMO_EMAIL}</strong> for the demo household. Any other
        contact starts empty.
      </p>
      {latestCode && (
        <>
          <p>Latest code, for {latestCode.destination}:</p>
          <output>{latestCode.code}</output>
        </>
      )}
    </section>
  );
};
