import type {ChangesPage} from '../../src/shared/api/types';
import {createMember} from './accounts';

type ChangesPageOptions = Partial<Omit<ChangesPage, 'rows'>> & {
  rows?: Partial<ChangesPage['rows']>;
};

export const createChangesPage = ({
  rows,
  version = 1,
  ...overrides
}: ChangesPageOptions = {}): ChangesPage => ({
  member: createMember({version}),
  rows: {
    medicines: [],
    scheduleVersions: [],
    doseEvents: [],
    stockEntries: [],
    records: [],
    recordPages: [],
    labReadings: [],
    ...rows,
  },
  deletions: [],
  version,
  hasMore: false,
  ...overrides,
});
