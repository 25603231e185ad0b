type SentCode = {destination: string; code: string};

export const DEV_API_URL = 'http://127.0.0.1:8000';

/** Returns the codes that the development server would have sent, newest first. */
export const fetchSentCodes = async (apiUrl: string): Promise<SentCode[]> =>
  (await fetch(`${apiUrl}/dev/codes`)).json();

export const fetchLatestCode = async (
  apiUrl: string,
  destination: string,
): Promise<string> => {
  const sentCode = (await fetchSentCodes(apiUrl)).find(
    entry => entry.destination === destination,
  );
  if (!sentCode) {
    throw new Error(`no code was sent to destination=${destination}`);
  }
  return sentCode.code;
};
