import {uniq} from 'es-toolkit';
import fc from 'fast-check';
import {
  listScenarioDoses,
  scenarioArbitrary,
  type ScenarioStep,
} from '../../../test/doseScenarios';
import {buildLocalDateTime} from '../../shared/time';
import type {MemberData} from '../entities/memberData';
import {isUnanswered} from './dose';
import {listDoses} from './listDoses';

const checkEachStep = (checkStep: (step: ScenarioStep) => void) =>
  fc.assert(
    fc.property(scenarioArbitrary, steps => steps.forEach(checkStep)),
    {seed: 20270201, numRuns: 100},
  );

test('no dose is listed twice', () =>
  checkEachStep(({after, now}) => {
    const keys = listScenarioDoses(after, now).map(dose => dose.key);
    expect(keys).toEqual(uniq(keys));
  }));

test('an unanswered dose shares its local time with no other dose of the medicine', () =>
  checkEachStep(({after, now}) => {
    const doses = listScenarioDoses(after, now);
    const duplicates = doses
      .filter(isUnanswered)
      .filter(dose =>
        doses.some(
          other =>
            other !== dose &&
            buildLocalDateTime(other) === buildLocalDateTime(dose),
        ),
      );
    expect(duplicates).toEqual([]);
  }));

test('no edit or zone change alters an answered dose', () =>
  checkEachStep(({operation, before, after, now}) => {
    const listAnsweredDoses = (data: MemberData) =>
      listScenarioDoses(data, now).filter(dose => dose.answer);
    if (operation.kind !== 'answer') {
      expect(listAnsweredDoses(after)).toEqual(listAnsweredDoses(before));
    }
  }));

test('no edit alters a missed dose', () =>
  checkEachStep(({operation, before, after, now}) => {
    const listMissedDoses = (data: MemberData) =>
      listScenarioDoses(data, now).filter(dose => dose.status === 'missed');
    if (operation.kind === 'edit') {
      expect(listMissedDoses(after)).toEqual(listMissedDoses(before));
    }
  }));

test('no answer or zone change adds or removes a dose', () =>
  checkEachStep(({operation, before, after, now}) => {
    const listKeys = (data: MemberData) =>
      listScenarioDoses(data, now).map(dose => dose.key);
    if (operation.kind !== 'edit') {
      expect(listKeys(after)).toEqual(listKeys(before));
    }
  }));

test('the doses of a date do not depend on the requested range', () =>
  checkEachStep(({after, now}) => {
    const localDate = '2027-03-29';
    expect(
      listDoses(after, {startDate: localDate, endDate: localDate}, now),
    ).toEqual(
      listScenarioDoses(after, now).filter(
        dose => dose.localDate === localDate,
      ),
    );
  }));

test('a course offers no dose beyond maxDoseCount', () =>
  checkEachStep(({after, now}) => {
    const [version] = Object.values(after.scheduleVersions);
    expect(listScenarioDoses(after, now).length).toBeLessThanOrEqual(
      version?.maxDoseCount ?? Infinity,
    );
  }));
