import type {
  LabReading,
  MedicalRecord,
  RecordType,
} from '../../src/shared/api/types';

export type SamplePage = {
  facility: string;
  title: string;
  /** `#RRGGBB`. */
  color: string;
  rows: [label: string, detail: string][];
};

export const SAMPLE_NOTICE = 'Sample. Not a real medical document.';

export const samplePages: Record<RecordType, SamplePage> = {
  prescription: {
    facility: 'Park Road Surgery',
    title: 'Prescription',
    color: '#1F5C99',
    rows: [
      ['Metformin 500 mg tablets', 'One twice a day, after food. Supply 60.'],
      ['Ramipril 5 mg capsules', 'One every morning. Supply 28.'],
      ['Atorvastatin 20 mg tablets', 'One at night. Supply 28.'],
    ],
  },
  lab_report: {
    facility: 'City Lab',
    title: 'Laboratory report',
    color: '#17694F',
    rows: [
      ['Glucose, fasting', '6.1 mmol/L'],
      ['HbA1c', '48 mmol/mol'],
      ['Total cholesterol', '4.6 mmol/L'],
      ['Creatinine', '78 µmol/L'],
    ],
  },
  discharge: {
    facility: 'St Mary’s Hospital',
    title: 'Discharge summary',
    color: '#5A35A3',
    rows: [
      ['Procedure', 'Left knee replacement'],
      ['Stay', 'Four nights, orthopaedic ward'],
      ['Follow-up', 'Outpatient clinic in six weeks'],
    ],
  },
  bill: {
    facility: 'St Mary’s Hospital',
    title: 'Invoice',
    color: '#8A5410',
    rows: [
      ['Consultation', '£180.00'],
      ['X-ray', '£95.00'],
      ['Total paid', '£275.00'],
    ],
  },
  other: {
    facility: 'Park Road Surgery',
    title: 'Vaccination card',
    color: '#9A3F1C',
    rows: [
      ['Influenza', 'Left arm'],
      ['Shingles, second dose', 'Right arm'],
    ],
  },
};

export const createSamplePage = (
  {type, title, facility}: MedicalRecord,
  readings: LabReading[],
): SamplePage => {
  const template = samplePages[type];
  return {
    ...template,
    title,
    facility: facility ?? template.facility,
    rows:
      readings.length > 0
        ? readings.map(({label, value, unit}) => [label, `${value} ${unit}`])
        : template.rows,
  };
};
