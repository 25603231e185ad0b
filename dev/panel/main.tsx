import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {PhoneSections} from './PhoneSections';
import {SignInSection} from './SignInSection';

// The panel polls the phone and the server.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      refetchInterval: 500,
      retry: false,
      networkMode: 'always',
      structuralSharing: false,
    },
  },
});

createRoot(document.body.appendChild(document.createElement('aside'))).render(
  <QueryClientProvider client={queryClient}>
    <SignInSection />
    <PhoneSections />
  </QueryClientProvider>,
);
