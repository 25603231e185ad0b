import {
  difference,
  groupBy,
  keyBy,
  pick,
  sortBy,
  union,
  uniq,
} from 'es-toolkit';
import type {
  EntitiesState,
  QueuedMutation,
} from '../../features/entities/entitiesState';
import {
  createEmptyMemberData,
  type MemberData,
} from '../../features/entities/memberData';

// A table is stored in partitions. This keeps each value far below Android's limit of about 2 MB,
// and a tap rewrites only the partitions that it changed. Their number is fixed, because Android 11
// and older allow 999 keys in a transaction: a member has at most 463 and the queue 50, and
// replacing a member writes two members and the queue.
//
//   members/<id>/header                 member and pull state, or null once removed
//   members/<id>/<table>/<partition>
//   mutationQueue/<partition>

export type StorageEntry = [key: string, value: string];

const HEADER_FIELD_NAMES = [
  'member',
  'syncedVersion',
  'stagedMedicines',
] as const;

type Header = Pick<MemberData, (typeof HEADER_FIELD_NAMES)[number]>;

const TABLE_NAMES = [
  'medicines',
  'scheduleVersions',
  'doseEventsByDate',
  'stockEntries',
  'records',
  'recordPages',
  'labReadings',
] as const;

const QUEUE_BLOCK_LENGTH = 10;
const QUEUE_PARTITION_COUNT = 50;

/** The first hex digit of a UUID gives 16 partitions. */
const getIdPartition = (id: string): string => id.charAt(0);

/** The month and day give 366 partitions. */
const getDatePartition = (localDate: string): string => localDate.slice(5);

const getQueuePartition = ({sequenceNumber}: QueuedMutation): number =>
  Math.floor(sequenceNumber / QUEUE_BLOCK_LENGTH) % QUEUE_PARTITION_COUNT;

const listChangedPartitions = (
  tablePath: string,
  getPartition: (rowKey: string) => string,
  previous: Record<string, unknown> = {},
  next: Record<string, unknown> = {},
): StorageEntry[] => {
  if (previous === next) {
    return [];
  }
  const nextKeys = Object.keys(next);
  const changedPartitions = new Set(
    [...Object.keys(previous), ...nextKeys]
      .filter(key => previous[key] !== next[key])
      .map(getPartition),
  );
  const keysByPartition = groupBy(
    nextKeys.filter(key => changedPartitions.has(getPartition(key))),
    getPartition,
  );
  return [...changedPartitions].map(partition => [
    `${tablePath}/${partition}`,
    JSON.stringify(pick(next, keysByPartition[partition] ?? [])),
  ]);
};

const listChangedMemberEntries = (
  memberId: string,
  previous?: MemberData,
  next?: MemberData,
): StorageEntry[] => {
  const entries = TABLE_NAMES.flatMap(tableName =>
    listChangedPartitions(
      `members/${memberId}/${tableName}`,
      tableName === 'doseEventsByDate' ? getDatePartition : getIdPartition,
      previous?.[tableName],
      next?.[tableName],
    ),
  );
  if (HEADER_FIELD_NAMES.some(name => previous?.[name] !== next?.[name])) {
    const header = next ? pick(next, HEADER_FIELD_NAMES) : null;
    entries.push([`members/${memberId}/header`, JSON.stringify(header)]);
  }
  return entries;
};

const listChangedQueueEntries = (
  previous: QueuedMutation[],
  next: QueuedMutation[],
): StorageEntry[] => {
  if (previous === next) {
    return [];
  }
  const changedEntries = [
    ...difference(previous, next),
    ...difference(next, previous),
  ];
  const entriesByPartition = groupBy(next, getQueuePartition);
  return uniq(changedEntries.map(getQueuePartition)).map(partition => [
    `mutationQueue/${partition}`,
    JSON.stringify(
      keyBy(entriesByPartition[partition] ?? [], entry => entry.sequenceNumber),
    ),
  ]);
};

/** A removal is written as an emptied value, since a write and a delete cannot share a transaction. */
export const listChangedEntityEntries = (
  previous: EntitiesState,
  next: EntitiesState,
): StorageEntry[] => [
  ...union(Object.keys(previous.members), Object.keys(next.members)).flatMap(
    memberId =>
      listChangedMemberEntries(
        memberId,
        previous.members[memberId],
        next.members[memberId],
      ),
  ),
  ...listChangedQueueEntries(previous.mutationQueue, next.mutationQueue),
];

const parseTable = <Row>(
  entries: StorageEntry[],
  tablePath: string,
): Record<string, Row> =>
  Object.assign(
    {},
    ...entries
      .filter(([key]) => key.startsWith(`${tablePath}/`))
      .map(([, value]) => JSON.parse(value)),
  );

export const parseEntities = (entries: StorageEntry[]): EntitiesState => {
  const headers: Header[] = entries
    .filter(([key]) => key.endsWith('/header'))
    .flatMap(([, value]) => JSON.parse(value) ?? []);
  const members = headers.map(header => {
    const data = {...createEmptyMemberData(header.member), ...header};
    for (const tableName of TABLE_NAMES) {
      Object.assign(
        data[tableName],
        parseTable(entries, `members/${header.member.id}/${tableName}`),
      );
    }
    return data;
  });
  const mutationQueue = sortBy(
    Object.values(parseTable<QueuedMutation>(entries, 'mutationQueue')),
    ['sequenceNumber'],
  );
  return {
    members: keyBy(members, data => data.member.id),
    mutationQueue,
    nextSequenceNumber: (mutationQueue.at(-1)?.sequenceNumber ?? -1) + 1,
  };
};
