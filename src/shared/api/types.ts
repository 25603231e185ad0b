import type {components} from './schema';

export type Schemas = components['schemas'];

export type ChangesPage = Schemas['ChangesPage'];
export type DoseEvent = Schemas['DoseEvent'];
export type DoseUnit = Schemas['DoseUnit'];
export type EntityType = Schemas['EntityType'];
export type ErrorCode = Schemas['ErrorCode'];
export type LabReading = Schemas['LabReading'];
export type MealRelation = Schemas['MealRelation'];
export type MedicalRecord = Schemas['MedicalRecord'];
export type Medicine = Schemas['Medicine'];
export type MedicineForm = Schemas['MedicineForm'];
export type Member = Schemas['Member'];
export type MemberProfile = Schemas['MemberProfile'];
export type Mutation = Schemas['Mutation'];
export type RecordPage = Schemas['RecordPage'];
export type RecordType = Schemas['RecordType'];
export type Schedule = Schemas['Schedule'];
export type ScheduleVersion = Schemas['ScheduleVersion'];
export type StockEntry = Schemas['StockEntry'];
export type TokenPair = Schemas['TokenPair'];
export type User = Schemas['User'];
